import type { TFunction } from 'i18next';

import type { Tone } from '@/shared/theme/tokens';
import { forceLeftToRight, isolateText } from '@/shared/utils/text';

import type { TaxDocument } from '../services/documentDetails';

export interface NoticeContent {
  tone: Tone;
  text: string;
}

/** What the document is waiting for, if anything, followed by the authority's messages. */
export function listDocumentNotices(t: TFunction, taxDocument: TaxDocument): NoticeContent[] {
  const messages = taxDocument.messages.map(({ severity, code, text }): NoticeContent => {
    const suffix = code && code !== text ? ` ${forceLeftToRight(`(${code})`)}` : '';
    return { tone: severity, text: isolateText(text + suffix) };
  });
  if (taxDocument.state === 'rejected' && messages.length === 0) {
    messages.push({ tone: 'error', text: t('onboarding.document.noReason') });
  }
  const progress = describeProgress(t, taxDocument);
  return progress ? [progress, ...messages] : messages;
}

function describeProgress(t: TFunction, taxDocument: TaxDocument): NoticeContent | undefined {
  const { state, fault, awaited_invoice_number: awaitedNumber } = taxDocument;
  const device = isolateText(taxDocument.device_label);
  if (state === 'pending' && awaitedNumber) {
    return {
      tone: 'info',
      text: t('onboarding.document.awaitsInvoice', { invoiceNumber: forceLeftToRight(awaitedNumber) }),
    };
  }
  if (state === 'pending' && fault) return { tone: 'warning', text: t(`onboarding.faults.${fault}`) };
  if (state !== 'rejected') return undefined;
  if (taxDocument.is_device_retired) return { tone: 'warning', text: t('onboarding.serverErrors.issuer_retired') };
  if (taxDocument.is_resubmission_requested)
    return { tone: 'info', text: t('onboarding.document.requested', { device }) };
  return undefined;
}

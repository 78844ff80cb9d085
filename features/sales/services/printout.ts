/** The content of a receipt or a shift summary. The screen and the print HTML both render it. */
import { translateKey } from '@/shared/locales/describeError';
import { createTranslator } from '@/shared/locales/i18n';
import type { Language, TranslationKey } from '@/shared/locales/resources';
import { formatMoney, type Halalas } from '@/shared/utils/money';

export type BilingualText = Record<Language, string>;

export interface PrintoutRow {
  label: BilingualText;
  value: string;
  /** Short texts under the label. */
  details?: string[];
  emphasis?: 'total' | 'caption';
}

export interface Printout {
  /** Without an extension. */
  fileName: string;
  title: BilingualText;
  storeName: BilingualText;
  /** Centred under the store name. The texts of one entry share a line where they fit. */
  headerLines: string[][];
  sections: PrintoutRow[][];
  qrPayload?: string;
  /** Centred under the QR code. */
  footerCaptions?: string[];
  footer?: string;
}

const translator = createTranslator('ar');

export function translateBilingual(key: TranslationKey): BilingualText {
  return { ar: translateKey(translator.t, key), en: translateKey(translator.t, key, { lng: 'en' }) };
}

export function buildTextRow(key: TranslationKey, value: string, emphasis?: PrintoutRow['emphasis']): PrintoutRow {
  return { label: translateBilingual(key), value, emphasis };
}

export function buildAmountRow(key: TranslationKey, amount: Halalas, emphasis?: PrintoutRow['emphasis']): PrintoutRow {
  return buildTextRow(key, formatMoney(amount), emphasis);
}

/** "خصم Discount 0.25". `value` follows the English label, which keeps its order in both text directions. */
export function formatLabelledValue(key: TranslationKey, value: string): string {
  const { ar, en } = translateBilingual(key);
  return `${ar} ${en} ${value}`;
}

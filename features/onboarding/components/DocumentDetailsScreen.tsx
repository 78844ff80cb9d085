import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { SummaryRow } from '@/shared/components/SummaryRow';
import type { Action } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';
import { decodeMoney, formatMoney } from '@/shared/utils/money';

import { canResubmit, getDocumentCategory, type TaxDocument } from '../services/documentDetails';
import { CorrectionsCard } from './CorrectionsCard';
import { CATEGORY_STYLES } from './documentCategories';
import { listDocumentNotices } from './documentNotices';

interface DocumentDetailsScreenProps {
  taxDocument: TaxDocument;
  productIds?: string[];
  resubmission: Action<TaxDocument>;
}

export function DocumentDetailsScreen({
  taxDocument,
  productIds,
  resubmission,
}: DocumentDetailsScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const category = getDocumentCategory(taxDocument);
  const notices = listDocumentNotices(t, taxDocument);
  const issuedAt = decodeInstant(taxDocument.issued_at);
  const effectiveTime = formatDateTime(decodeInstant(taxDocument.effective_at));
  const footer = canResubmit(taxDocument) ? (
    <AppButton
      label={t('onboarding.document.resubmit')}
      isLoading={resubmission.isPending}
      onPress={() => resubmission.run(taxDocument)}
    />
  ) : (
    taxDocument.state === 'reported' && <AppButton label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={t(`onboarding.document.${taxDocument.is_credit_note ? 'creditNote' : 'invoice'}`)} footer={footer}>
      <Card>
        <View style={[layout.wrappingRow, styles.heading]}>
          <AppText variant="title">{taxDocument.invoice_number}</AppText>
          <StatusBadge tone={CATEGORY_STYLES[category].tone} label={t(`onboarding.categories.${category}`)} />
        </View>
        <SummaryRow
          label={t('common.total')}
          value={t('common.amount', { amount: formatMoney(decodeMoney(taxDocument.total)) })}
        />
        <SummaryRow label={t('onboarding.document.issuedAt')} value={formatDateTime(issuedAt)} />
        <AppText variant="caption" color="textSecondary">
          {taxDocument.device_label}
        </AppText>
      </Card>
      {taxDocument.state === 'reported' && <Notice tone="success" text={t('onboarding.document.reported')} />}
      {category === 'pending' && notices.length === 0 && <Notice tone="info" text={t('onboarding.document.pending')} />}
      {notices.map((notice, index) => (
        <Notice key={index} {...notice} />
      ))}
      {canResubmit(taxDocument) && (
        <>
          {effectiveTime !== formatDateTime(issuedAt) && (
            <Notice tone="info" text={t('onboarding.document.correctedTime', { time: effectiveTime })} />
          )}
          <CorrectionsCard branchId={taxDocument.branch_id} productIds={productIds} />
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.document.effect')}
          </AppText>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { translateKey } from '@/shared/locales/describeError';
import type { TranslationKey } from '@/shared/locales/resources';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing, type Tone } from '@/shared/theme/tokens';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import { ReceiptQrCode } from '../components/ReceiptQrCode';
import { useReceipt } from '../hooks/useReceipt';
import type { DeliveryState } from '../services/receipt';

const DELIVERY_TONES: Record<DeliveryState, Tone> = {
  local: 'neutral',
  pending: 'neutral',
  reported: 'success',
  rejected: 'error',
  failed: 'error',
};

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const { sale, document, change, deliveryState } = useReceipt(route.params.saleId);
  const getBilingualLabel = (key: TranslationKey) =>
    `${translateKey(t, key, { lng: 'ar' })} ${translateKey(t, key, { lng: 'en' })}`;
  const header = (
    <View style={[layout.row, styles.header]}>
      <Icon name="check-circle" color="onPrimary" />
      <AppText role="heading" variant="title" color="onPrimary" style={layout.fill}>
        {t('sales.receipt.saleComplete')}
      </AppText>
      <View accessible aria-label={`${t('common.change')}: ${formatMoney(change)}`}>
        <AppText variant="caption" color="onPrimary" align="end">
          {t('common.change')}
        </AppText>
        <AppText variant="headline" color="onPrimary">
          {formatMoney(change)}
        </AppText>
      </View>
    </View>
  );
  return (
    <Screen
      header={header}
      headerColor="primary"
      footer={<AppButton label={t('sales.receipt.newSale')} onPress={() => navigation.popToTop()} />}
    >
      <Card>
        <View style={layout.centered}>
          <AppText variant="captionStrong">{getBilingualLabel('sales.receipt.invoiceTitle')}</AppText>
          <AppText variant="subtitle" align="center">
            {document.seller.nameAr}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {sale.invoiceNumber} · {formatDateTime(sale.issuedAt)}
          </AppText>
        </View>
        {sale.lines.map((line, index) => (
          <SummaryRow
            key={index}
            label={`${line.nameAr} ${line.nameEn}\n${forceLeftToRight(`${formatQuantity(line.quantity, line.sellMode)} × ${formatMoney(line.unitPrice)}`)}`}
            value={formatMoney(line.total)}
          />
        ))}
        <SummaryRow label={getBilingualLabel('sales.receipt.subtotal')} value={formatMoney(sale.subtotal)} />
        <SummaryRow label={getBilingualLabel('sales.receipt.vat')} value={formatMoney(sale.vat)} />
        <SummaryRow isTotal label={getBilingualLabel('common.total')} value={formatMoney(sale.total)} />
        <ReceiptQrCode payload={document.qrPayload} />
        <Notice tone={DELIVERY_TONES[deliveryState]} text={t(`sales.delivery.${deliveryState}`)} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

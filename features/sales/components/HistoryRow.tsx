import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import type { HistoryEntry } from '../repositories/historyRepository';
import { getDeliveryState } from '../services/receipt';
import { DeliveryBadge } from './DeliveryStatus';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { sale, recordStatus, zatcaState, refundState } = entry;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isInvoice = sale.type === 'invoice';
  const state = getDeliveryState(recordStatus, zatcaState);
  const amount = formatMoney(isInvoice ? sale.total : -sale.total);
  const remark = isInvoice
    ? refundState && t(`sales.refundStates.${refundState}`)
    : t('sales.receipt.titles.credit_note');
  return (
    <Touchable
      aria-label={[sale.invoiceNumber, remark, amount, t(`sales.deliveryBadges.${state}`)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Receipt', { saleId: sale.id, isReprint: true })}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{sale.invoiceNumber}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(sale.issuedAt)}
        </AppText>
        {remark ? (
          <AppText variant="captionStrong" color="warning">
            {remark}
          </AppText>
        ) : null}
      </View>
      <DeliveryBadge state={state} />
      <AppText variant="subtitle" color={isInvoice ? 'text' : 'error'} align="end" style={styles.amount}>
        {amount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  amount: { minWidth: '20%' },
});

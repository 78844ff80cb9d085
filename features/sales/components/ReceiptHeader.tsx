import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { layout } from '@/shared/theme/layout';
import { sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

import type { Receipt } from '../services/receipt';

/** Confirms a new sale or refund, with the amount that the cashier hands to the customer. */
export function ReceiptHeader({ receipt: { sale, change } }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const isInvoice = sale.type === 'invoice';
  const label = t(isInvoice ? 'common.change' : 'sales.refund.amount');
  const amount = formatMoney(isInvoice ? change : sale.total);
  return (
    <View style={[layout.row, layout.contentColumn, styles.header]}>
      <Icon name="check-circle" color="onPrimary" size={sizes.largeIcon} />
      <AppText role="heading" variant="title" color="onPrimary" style={layout.fill}>
        {t(isInvoice ? 'sales.receipt.saleComplete' : 'sales.receipt.refundComplete')}
      </AppText>
      <View accessible aria-label={`${label}: ${amount}`}>
        <AppText variant="caption" color="onPrimary" align="end">
          {label}
        </AppText>
        <AppText variant="headline" color="onPrimary" align="end">
          {amount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

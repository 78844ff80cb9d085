import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Cart } from '@/features/sales/repositories/cartRepository';
import { computeCartTotals, getEnteredDiscount } from '@/features/sales/services/cartTotals';
import { AppButton } from '@/shared/components/AppButton';
import { Icon } from '@/shared/components/Icon';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

import type { PaymentMode } from '../services/settlement';
import { PAYMENT_ICONS } from './PaymentModeSelector';

export function CartSummary({ cart, onPay }: { cart: Cart; onPay: (mode: PaymentMode) => void }): ReactNode {
  const { t } = useTranslation();
  const { total, vat } = computeCartTotals(cart);
  const discount = getEnteredDiscount(cart);
  return (
    <View style={styles.summary}>
      {discount > 0 && (
        <SummaryRow
          label={t('checkout.discount.onCart')}
          value={formatMoney(-discount)}
          valueColor="onPrimaryContainer"
        />
      )}
      {cart.roundingDiscount > 0 && (
        <SummaryRow
          label={t('checkout.cart.rounding')}
          value={formatMoney(-cart.roundingDiscount)}
          valueColor="onPrimaryContainer"
        />
      )}
      <SummaryRow label={t('checkout.cart.vat')} value={formatMoney(vat)} />
      <SummaryRow isTotal label={t('common.total')} value={t('common.amount', { amount: formatMoney(total) })} />
      <View style={layout.row}>
        <AppButton
          icon={PAYMENT_ICONS.cash}
          label={t('common.paymentMethods.cash')}
          onPress={() => onPay('cash')}
          style={layout.fill}
        />
        <AppButton
          variant="card"
          icon={PAYMENT_ICONS.card}
          label={t('common.paymentMethods.card')}
          onPress={() => onPay('card')}
          style={layout.fill}
        />
        <Touchable
          aria-label={t('checkout.split')}
          onPress={() => onPay('split')}
          style={[layout.centered, styles.splitButton]}
        >
          <Icon name={PAYMENT_ICONS.split} color="onPrimaryContainer" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: sizes.border, borderColor: colors.outline },
  splitButton: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
});

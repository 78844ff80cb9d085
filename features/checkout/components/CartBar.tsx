import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Cart } from '@/features/sales/repositories/cartRepository';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

interface CartBarProps {
  cart: Cart;
  onOpen: () => void;
  onPay: () => void;
}

export function CartBar({ cart, onOpen, onPay }: CartBarProps): ReactNode {
  const { t } = useTranslation();
  const itemCount = t('common.itemCount', { count: cart.lines.length });
  const total = t('common.amount', { amount: formatMoney(computeCartTotals(cart).total) });
  return (
    <View style={[layout.row, styles.bar]}>
      <Touchable
        aria-label={t('checkout.openCart')}
        accessibilityHint={`${itemCount}, ${total}`}
        onPress={onOpen}
        style={[layout.row, styles.summary]}
      >
        <Icon name="chevron-up" />
        <View>
          <AppText variant="caption" color="textSecondary">
            {itemCount}
          </AppText>
          <AppText variant="title">{total}</AppText>
        </View>
      </Touchable>
      <AppButton label={t('checkout.pay')} onPress={onPay} style={styles.payButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderColor: colors.outline,
  },
  summary: { flexGrow: 1, alignSelf: 'stretch', borderRadius: radius.sm },
  payButton: { flexBasis: '42%', flexShrink: 1 },
});

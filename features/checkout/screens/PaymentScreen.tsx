import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '@/features/auth/hooks/useMember';
import { useCart } from '@/features/sales/hooks/useCart';
import { type Cart, findCart } from '@/features/sales/repositories/cartRepository';
import type { Payment } from '@/features/sales/repositories/saleRepository';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { completeSale } from '@/features/sales/services/completeSale';
import { AppText } from '@/shared/components/AppText';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { requireValue } from '@/shared/utils/errors';
import { formatMoney } from '@/shared/utils/money';

import { CardPayment } from '../components/CardPayment';
import { CashPayment } from '../components/CashPayment';
import { PaymentFooter } from '../components/PaymentFooter';
import { PaymentModeSelector } from '../components/PaymentModeSelector';
import { RoundDownChip } from '../components/RoundDownChip';
import { SplitPayment } from '../components/SplitPayment';
import { useApprovedEdit } from '../hooks/useApprovedEdit';
import { usePaymentEntry } from '../hooks/usePaymentEntry';
import type { PaymentMode } from '../services/settlement';

/** Below this usable height the screen is condensed, so that the whole keypad is visible. */
const FULL_LAYOUT_HEIGHT = 770;
const FORMS_BY_MODE = { cash: CashPayment, card: CardPayment, split: SplitPayment };

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactNode {
  const cart = useCart();
  return cart && <CartPayment cart={cart} initialMode={route.params.mode} />;
}

function CartPayment({ cart, initialMode }: { cart: Cart; initialMode: PaymentMode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height - insets.top - insets.bottom < FULL_LAYOUT_HEIGHT;
  const cashierId = useMember().id;
  const { total, vat } = computeCartTotals(cart);
  const [mode, setMode] = useState(initialMode);
  const entry = usePaymentEntry(total, mode);
  const { settlement } = entry;
  const applyEdit = useApprovedEdit();
  const confirmSale = useAction(async (context, payments: Payment[]) => {
    // Removing a line can leave a discount above the limit, or cancel its approval.
    const isApproved = await applyEdit(() => requireValue(findCart(context.database, cart.id), `cart ${cart.id}`));
    if (!isApproved) return;
    completeSale(context, { cartId: cart.id, cashierId, payments });
    navigation.replace('Receipt', { saleId: cart.id });
  });

  const Form = FORMS_BY_MODE[mode];
  const roundDownChip = <RoundDownChip cart={cart} />;
  const footer = (
    <PaymentFooter
      settlement={settlement}
      isCompact={isCompact}
      hasBalance={mode !== 'card'}
      onConfirm={() => settlement.payments && confirmSale.run(settlement.payments)}
    />
  );
  return (
    <Screen
      title={t('checkout.payment')}
      actions={isCompact && roundDownChip}
      background="surface"
      isScrollable={false}
      footer={footer}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.stack, styles.content]}>
        <View style={layout.centered}>
          <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary">
            {t('checkout.totalWithVat', { vat: formatMoney(vat) })}
          </AppText>
          <AppText variant={isCompact ? 'headline' : 'display'}>
            {t('common.amount', { amount: formatMoney(total) })}
          </AppText>
          {!isCompact && roundDownChip}
        </View>
        <PaymentModeSelector selectedMode={mode} onSelect={setMode} />
        <Form entry={entry} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
});

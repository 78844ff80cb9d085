import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '@/features/auth/hooks/useMember';
import { useCart } from '@/features/sales/hooks/useCart';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { completeSale, type SaleRequest } from '@/features/sales/services/completeSale';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { encodeMoney, formatMoney, parseMoney } from '@/shared/utils/money';

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation();
  const cashierId = useMember().id;
  const cart = useCart();
  const entry = useKeypadText(MONEY_FORMAT);
  const confirmSale = useAction((context, request: SaleRequest) => {
    completeSale(context, request);
    navigation.replace('Receipt', { saleId: request.cartId });
  });
  if (!cart) return null;

  const { total, vat } = computeCartTotals(cart);
  const tendered = parseMoney(entry.text) ?? total;
  const request: SaleRequest = {
    cartId: cart.id,
    cashierId,
    payments: [{ method: 'cash', amount: total, tendered, cardReference: null }],
  };
  const footer = (
    <>
      <SummaryRow
        isTotal
        label={t(tendered < total ? 'checkout.remaining' : 'common.change')}
        value={formatMoney(Math.abs(tendered - total))}
        valueColor={tendered < total ? 'error' : 'onPrimaryContainer'}
      />
      <AppButton label={t('common.confirm')} disabled={tendered < total} onPress={() => confirmSale.run(request)} />
    </>
  );
  return (
    <Screen title={t('checkout.payment')} background="surface" footer={footer}>
      <View style={layout.centered}>
        <AppText color="textSecondary">{t('checkout.totalWithVat', { vat: formatMoney(vat) })}</AppText>
        <AppText variant="display">{t('common.amount', { amount: formatMoney(total) })}</AppText>
      </View>
      <KeypadField label={t('checkout.cashReceived')} text={entry.text} placeholder={encodeMoney(total)} />
      <Keypad onKeyPress={entry.pressKey} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCart, useHeldCarts } from '@/features/sales/hooks/useCart';
import type { HeldCart } from '@/features/sales/repositories/cartRepository';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { AppText } from '@/shared/components/AppText';
import { IconAction } from '@/shared/components/IconAction';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useServices } from '@/shared/context/useServices';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes } from '@/shared/theme/tokens';
import { formatDate, formatDateTime, formatTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { useClearCart } from '../hooks/useCartRemoval';

interface HeldCartsSheetProps {
  onResume: (cartId: string) => void;
  onClose: () => void;
}

export function HeldCartsSheet({ onResume, onClose }: HeldCartsSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = formatDate(useServices().platform.clock.getTime());
  const activeCart = useCart();
  const heldCarts = useHeldCarts();
  const clearCart = useClearCart();

  function renderCart(cart: HeldCart): ReactNode {
    const { id, lines, heldAt } = cart;
    const amount = formatMoney(computeCartTotals(cart).total);
    const time = formatDate(heldAt) === today ? formatTime(heldAt) : formatDateTime(heldAt);
    return (
      <View key={id} style={styles.row}>
        <View style={layout.fill}>
          <ListRow
            title={[...new Set(lines.map(line => getPrimaryName(line, language)))].join(' · ')}
            description={`${t('common.itemCount', { count: lines.length })} · ${time}`}
            value={amount}
            trailing={null}
            onPress={() => onResume(id)}
          />
        </View>
        <IconAction
          icon="trash-can-outline"
          color="error"
          label={t('checkout.held.discard', { amount })}
          onPress={() => clearCart(id)}
        />
      </View>
    );
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('checkout.held.title')}
      </AppText>
      {activeCart && <AppText color="textSecondary">{t('checkout.held.swapHint')}</AppText>}
      {heldCarts.map(renderCart)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
});

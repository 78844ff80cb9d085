import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Cart } from '@/features/sales/repositories/cartRepository';
import { holdCart } from '@/features/sales/services/cartHolding';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { IconAction } from '@/shared/components/IconAction';
import type { CartLine } from '@/shared/database/schema/carts';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing } from '@/shared/theme/tokens';

import { useClearCart } from '../hooks/useCartRemoval';
import type { PaymentMode } from '../services/settlement';
import { CartLineRow } from './CartLineRow';
import { CartSummary } from './CartSummary';

/** A fixed height keeps the rows and the payment buttons in position while lines are removed. */
const SHEET_HEIGHT_RATIO = 0.82;

interface CartPanelProps {
  cart: Cart;
  isInSheet: boolean;
  onEditLine: (lineId: string) => void;
  onRemoveLine: (line: CartLine) => void;
  onDiscount: () => void;
  onPay: (mode: PaymentMode) => void;
}

export function CartPanel({ cart, isInSheet, onEditLine, onRemoveLine, onDiscount, onPay }: CartPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hold = useAction(holdCart);
  const clearCart = useClearCart();
  const listRef = useRef<FlashListRef<CartLine>>(null);
  const lineCount = cart.lines.length;
  const previousLineCount = useRef(lineCount);

  useEffect(() => {
    if (lineCount > previousLineCount.current) listRef.current?.scrollToEnd();
    previousLineCount.current = lineCount;
  }, [lineCount]);

  return (
    <View style={isInSheet ? { height: Math.round(height * SHEET_HEIGHT_RATIO) } : styles.sidePanel}>
      <View style={[layout.row, styles.header]}>
        <AppText role="heading" variant="title" numberOfLines={1} style={layout.fill}>
          {t('checkout.cart.title')}
        </AppText>
        <Chip label={t('checkout.discount.title')} onPress={onDiscount} />
        <Chip label={t('checkout.held.hold')} onPress={hold.run} />
        {!isInSheet && (
          <IconAction
            icon="trash-can-outline"
            color="error"
            label={t('checkout.cart.clear')}
            onPress={() => clearCart(cart.id)}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={cart.lines}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        keyExtractor={line => line.id}
        renderItem={({ item }) => (
          <CartLineRow line={item} onEdit={() => onEditLine(item.id)} onRemove={() => onRemoveLine(item)} />
        )}
      />
      <CartSummary cart={cart} onPay={onPay} />
      {isInSheet && (
        // It lifts the payment buttons off the position of Confirm, so that a double tap cannot complete the sale.
        <AppButton variant="text" label={t('checkout.cart.clear')} onPress={() => clearCart(cart.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidePanel: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { paddingBottom: spacing.sm, borderBottomWidth: sizes.border, borderColor: colors.outline },
});

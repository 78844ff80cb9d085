import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/features/sales/hooks/useCart';
import type { Cart } from '@/features/sales/repositories/cartRepository';
import { EmptyState } from '@/shared/components/EmptyState';
import { Sheet } from '@/shared/components/Sheet';
import type { CartLine } from '@/shared/database/schema/carts';
import { useStackNavigation } from '@/shared/navigation/routes';

import { useRemoveLine } from '../hooks/useCartRemoval';
import type { PaymentMode } from '../services/settlement';
import { CartBar } from './CartBar';
import { CartPanel } from './CartPanel';
import { DiscountSheet } from './DiscountSheet';
import { EditLineSheet } from './EditLineSheet';

interface ActiveCartProps {
  cart: Cart;
  isPanel: boolean;
  onRemoveLine: (line: CartLine) => void;
}

/** The cart as a permanent panel, or as a bar that opens the same panel in a sheet. */
export const CartArea = memo(function CartArea({ isPanel }: { isPanel: boolean }): ReactNode {
  const { t } = useTranslation();
  const cart = useCart();
  const removeLine = useRemoveLine();
  if (cart) return <ActiveCart key={cart.id} cart={cart} isPanel={isPanel} onRemoveLine={removeLine} />;
  return (
    isPanel && (
      <EmptyState icon="cart-outline" title={t('checkout.cart.empty')} message={t('checkout.cart.emptyHint')} />
    )
  );
});

function ActiveCart({ cart, isPanel, onRemoveLine }: ActiveCartProps): ReactNode {
  const navigation = useStackNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editor, setEditor] = useState<{ type: 'quantity' | 'discount'; lineId?: string }>();
  const editedLine = cart.lines.find(line => line.id === editor?.lineId);
  const closeEditor = () => setEditor(undefined);

  function openPayment(mode: PaymentMode): void {
    setIsSheetOpen(false);
    navigation.navigate('Payment', { mode });
  }

  const panel = (
    <CartPanel
      cart={cart}
      isInSheet={!isPanel}
      onEditLine={lineId => setEditor({ type: 'quantity', lineId })}
      onRemoveLine={onRemoveLine}
      onDiscount={() => setEditor({ type: 'discount' })}
      onPay={openPayment}
    />
  );
  return (
    <>
      {isPanel ? panel : <CartBar cart={cart} onOpen={() => setIsSheetOpen(true)} onPay={() => openPayment('cash')} />}
      {isSheetOpen && !isPanel && <Sheet onClose={() => setIsSheetOpen(false)}>{panel}</Sheet>}
      {editor?.type === 'quantity' && editedLine && (
        <EditLineSheet
          line={editedLine}
          onDiscount={() => setEditor({ ...editor, type: 'discount' })}
          onClose={closeEditor}
        />
      )}
      {editor?.type === 'discount' && <DiscountSheet cart={cart} line={editedLine} onClose={closeEditor} />}
    </>
  );
}

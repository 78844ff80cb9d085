import { useTranslation } from 'react-i18next';

import { deleteCart } from '@/features/sales/repositories/cartRepository';
import { removeCartLine } from '@/features/sales/services/cartEditing';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { useToast } from '@/shared/components/ToastProvider';
import type { CartLine } from '@/shared/database/schema/carts';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';

/** Returns a function that removes a line and offers to undo that. */
export function useRemoveLine(): (line: CartLine) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const undo = useAction((_context, undoRemoval: () => void) => undoRemoval());
  return useAction((context, line: CartLine) => {
    const undoRemoval = removeCartLine(context, line.id);
    showToast(t('checkout.cart.removed', { name: getPrimaryName(line, language) }), {
      label: t('checkout.cart.undo'),
      onPress: () => undo.run(undoRemoval),
    });
  }).run;
}

/** Returns a function that deletes a cart, once the user confirms. */
export function useClearCart(): (cartId: string) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useAction(async ({ database }, cartId: string) => {
    const isConfirmed = await confirm({
      title: t('checkout.cart.clearTitle'),
      message: t('checkout.cart.clearMessage'),
      confirmLabel: t('checkout.cart.clear'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCart(database, cartId);
  }).run;
}

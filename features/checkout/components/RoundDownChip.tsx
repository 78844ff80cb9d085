import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cart } from '@/features/sales/repositories/cartRepository';
import { setRoundDown } from '@/features/sales/services/cartEditing';
import { computeCartTotals, computeRoundDown } from '@/features/sales/services/cartTotals';
import { Chip } from '@/shared/components/Chip';
import { useAction } from '@/shared/hooks/useAction';
import { formatMoney } from '@/shared/utils/money';

import { useApprovedEdit } from '../hooks/useApprovedEdit';

export function RoundDownChip({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const applyEdit = useApprovedEdit();
  const roundDown = useAction(context => applyEdit(() => setRoundDown(context, true)));
  const undoRounding = useAction(context => setRoundDown(context, false));
  const { total } = computeCartTotals(cart);
  const rounding = computeRoundDown(total);

  if (cart.roundingDiscount > 0) {
    return (
      <Chip
        label={t('checkout.undoRoundDown', { amount: formatMoney(cart.roundingDiscount) })}
        onPress={undoRounding.run}
      />
    );
  }
  if (rounding === 0) return null;
  return <Chip label={t('checkout.roundDown', { amount: formatMoney(total - rounding) })} onPress={roundDown.run} />;
}

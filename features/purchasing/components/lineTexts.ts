import type { TFunction } from 'i18next';

import { formatMoney } from '@/shared/utils/money';
import { formatQuantity, type SellMode, type Thousandths } from '@/shared/utils/quantity';

import type { LineValues } from '../services/purchaseAmounts';

function describeQuantity(t: TFunction, quantity: Thousandths, sellMode: SellMode): string {
  return t(`purchasing.quantities.${sellMode}`, { quantity: formatQuantity(quantity, sellMode) });
}

/** "10 cartons" or "68.400 kg" */
export function describeOrder(
  t: TFunction,
  { quantity, cartonCount }: Omit<LineValues, 'price'>,
  sellMode: SellMode
): string {
  return cartonCount === null
    ? describeQuantity(t, quantity, sellMode)
    : t('purchasing.cartonCount', { count: cartonCount });
}

/** "10 cartons × 18.00 · 68.400 kg", with a note for each value that is missing. */
export function describeLine(t: TFunction, line: LineValues, sellMode: SellMode): string {
  const order = describeOrder(t, line, sellMode);
  const parts = [line.price === null ? order : `${order} × ${formatMoney(line.price)}`];
  if (line.quantity === 0) parts.push(t(`purchasing.line.missingContent.${sellMode}`));
  else if (line.cartonCount !== null) parts.push(describeQuantity(t, line.quantity, sellMode));
  if (line.price === null) parts.push(t('purchasing.line.missingPrice'));
  return parts.join(' · ');
}

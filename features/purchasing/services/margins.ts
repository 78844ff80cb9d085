/** Margins are on the price without VAT. Costs exclude recoverable VAT. */
import { multiplyByRatio } from '@/shared/utils/decimal';
import type { Halalas } from '@/shared/utils/money';

import { VAT_PERCENT } from './purchaseAmounts';

export const LOW_MARGIN_PERCENT = 15;
const GROSS_PERCENT = 100 + VAT_PERCENT;
const PRICE_STEP: Halalas = 5;

/** Returns a whole percentage. `price` includes VAT and must be positive. */
export function computeMarginPercent(price: Halalas, cost: Halalas): number {
  return multiplyByRatio(price * 100 - cost * GROSS_PERCENT, 1, price);
}

export function isBelowCost(price: Halalas, cost: Halalas): boolean {
  return price * 100 < cost * GROSS_PERCENT;
}

/** Returns the lowest multiple of 0.05 whose margin at `cost` is at least that of `previous`. */
export function computeEqualMarginPrice(previous: { price: Halalas; cost: Halalas }, cost: Halalas): Halalas {
  return Math.ceil((previous.price * cost) / (previous.cost * PRICE_STEP)) * PRICE_STEP;
}

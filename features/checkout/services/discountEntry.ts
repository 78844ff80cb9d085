import { multiplyByRatio, parseDecimal } from '@/shared/utils/decimal';
import { type Halalas, parseMoney } from '@/shared/utils/money';

export type DiscountMode = 'amount' | 'percent';

const BASIS_POINTS = 10_000;

/** A percentage is only a way to enter an amount. Blank `text` gives 0. */
export function parseDiscount(text: string, mode: DiscountMode, base: Halalas): Halalas {
  if (mode === 'amount') return parseMoney(text) ?? 0;
  return multiplyByRatio(base, parseDecimal(text, 2) ?? 0, BASIS_POINTS);
}

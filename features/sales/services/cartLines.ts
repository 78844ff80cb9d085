import type { CartLine } from '@/shared/database/schema/carts';
import { RuleError } from '@/shared/utils/errors';
import { type Halalas, multiplyPrice } from '@/shared/utils/money';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import type { Cart } from '../repositories/cartRepository';
import { computeGrossTotal, getEnteredDiscount, sumLineTotals } from './cartTotals';

export interface LineQuantity {
  quantity: Thousandths;
  /** Set when `quantity` was derived from an amount. */
  roundingDiscount?: Halalas;
}

/** Returns the smallest weight whose line total reaches `amount`, and the excess as a discount. */
export function convertAmountToWeight(unitPrice: Halalas, amount: Halalas): Required<LineQuantity> {
  if (unitPrice === 0) {
    throw new RuleError('checkout.errors.noPrice', `No weight reaches amount=${amount} at unitPrice=0`);
  }
  if (amount === 0) return { quantity: 0, roundingDiscount: 0 };
  // A line total rounds half up, so it reaches `amount` from half a halala below.
  const quantity = Math.ceil((amount * QUANTITY_SCALE - QUANTITY_SCALE / 2) / unitPrice);
  return { quantity, roundingDiscount: multiplyPrice(unitPrice, quantity) - amount };
}

/** Returns `line` with another quantity or price, and its discount prorated. */
export function reviseLine(
  line: CartLine,
  { roundingDiscount = 0, ...change }: Partial<Pick<CartLine, 'quantity' | 'unitPrice' | 'roundingDiscount'>>
): CartLine {
  const revised = { ...line, ...change };
  const discount = prorateDiscount(getEnteredDiscount(line), computeGrossTotal([line]), computeGrossTotal([revised]));
  const maxDiscount = computeGrossTotal([revised]);
  return { ...revised, roundingDiscount, discount: Math.min(discount + roundingDiscount, maxDiscount) };
}

/** Returns the change that gives `cart` other lines, with its discount prorated. */
export function replaceLines(cart: Cart, lines: CartLine[]): Pick<Cart, 'lines' | 'discount'> {
  return { lines, discount: prorateDiscount(cart.discount, sumLineTotals(cart.lines), sumLineTotals(lines)) };
}

/** Shrinks `discount` with its base, rounding down, so that neither its amount nor its percentage can grow. */
function prorateDiscount(discount: Halalas, oldBase: Halalas, newBase: Halalas): Halalas {
  if (newBase >= oldBase || discount === 0) return discount;
  return Number((BigInt(discount) * BigInt(newBase)) / BigInt(oldBase));
}

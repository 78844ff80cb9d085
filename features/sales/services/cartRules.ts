import type { CartLine } from '@/shared/database/schema/carts';
import { RuleError } from '@/shared/utils/errors';
import { MAX_AMOUNT } from '@/shared/utils/money';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import type { Cart } from '../repositories/cartRepository';
import { computeCartTotals, computeGrossTotal, computeLineTotal } from './cartTotals';

const MAX_CART_LINES = 300;
const MAX_WEIGHT: Thousandths = 999_999;
const MAX_UNITS = 99_999;

/** Throws RuleError for a cart that could not become a valid invoice. */
export function checkCart(cart: Cart): void {
  if (cart.lines.length > MAX_CART_LINES) {
    throw new RuleError('checkout.errors.tooManyLines', `The cart has ${cart.lines.length} lines`, {
      limit: MAX_CART_LINES,
    });
  }
  cart.lines.forEach(checkLine);
  const grossTotal = computeGrossTotal(cart.lines);
  if (grossTotal > MAX_AMOUNT)
    throw new RuleError('checkout.errors.totalTooLarge', `grossTotal=${grossTotal} exceeds ${MAX_AMOUNT}`);
  if (cart.discount < 0 || computeCartTotals(cart).total < 0) {
    throw new RuleError('checkout.errors.discountTooLarge', `Cart discount=${cart.discount} is out of range`);
  }
}

function checkLine(line: CartLine): void {
  const { quantity, sellMode, discount } = line;
  if (sellMode === 'weight' && !(quantity > 0 && quantity <= MAX_WEIGHT)) {
    throw new RuleError('checkout.errors.invalidWeight', `quantity=${quantity} is outside 1 to ${MAX_WEIGHT} grams`);
  }
  const unitCount = quantity / QUANTITY_SCALE;
  if (sellMode === 'unit' && !(Number.isInteger(unitCount) && unitCount >= 1 && unitCount <= MAX_UNITS)) {
    throw new RuleError(
      'checkout.errors.invalidUnits',
      `unitCount=${unitCount} is not an integer from 1 to ${MAX_UNITS}`
    );
  }
  if (discount < 0 || computeLineTotal(line) < 0) {
    throw new RuleError('checkout.errors.discountTooLarge', `Line discount=${discount} is out of range`);
  }
}

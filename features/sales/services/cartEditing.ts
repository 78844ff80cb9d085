import type { Product } from '@/features/catalog/repositories/productRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { CartLine } from '@/shared/database/schema/carts';
import { RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { type Cart, deleteCart, findActiveCart, saveCart } from '../repositories/cartRepository';
import { type LineQuantity, replaceLines, reviseLine } from './cartLines';
import { checkCart } from './cartRules';
import { computeCartTotals, computeRoundDown, getEnteredDiscount } from './cartTotals';
import { generateSaleId } from './saleId';

/** Units of one product at one price share a line. Each weighing is a line of its own. */
export function addToCart(
  context: ServiceContext,
  product: Product,
  quantity: Thousandths,
  enteredDiscount: Halalas = 0,
  roundingDiscount: Halalas = 0
): Cart {
  const { id: productId, nameAr, nameEn, sellMode, price: unitPrice } = product;
  const id = context.platform.crypto.generateId();
  const discount = enteredDiscount + roundingDiscount;
  const newLine = { id, productId, nameAr, nameEn, sellMode, unitPrice, quantity, discount, roundingDiscount };
  return editCart(context, cart => ({
    lines: mergeLine(cart.lines, newLine),
    // An item at full price only lowers the percentage that the manager approved.
    approvedBy: enteredDiscount === 0 ? cart.approvedBy : null,
  }));
}

export function addLineQuantity(context: ServiceContext, product: Product, entry: LineQuantity): Cart {
  return addToCart(context, product, entry.quantity, 0, entry.roundingDiscount);
}

export function setLineQuantity(context: ServiceContext, lineId: string, entry: LineQuantity): Cart {
  return editLine(context, lineId, line =>
    entry.quantity === line.quantity && entry.roundingDiscount === undefined ? line : reviseLine(line, entry)
  );
}

export function setLineDiscount(context: ServiceContext, lineId: string, discount: Halalas): Cart {
  return editLine(context, lineId, line => ({ ...line, discount: discount + line.roundingDiscount }));
}

export function setCartDiscount(context: ServiceContext, discount: Halalas): Cart {
  return editCart(context, () => ({ discount }));
}

/** Keeps an earlier approval: rounding is under one riyal, and cannot accumulate because every edit resets it. */
export function setRoundDown(context: ServiceContext, isEnabled: boolean): Cart {
  return editCart(context, cart => {
    const roundingDiscount = isEnabled ? computeRoundDown(computeCartTotals(cart).total) : 0;
    return { roundingDiscount, discount: cart.discount + roundingDiscount, approvedBy: cart.approvedBy };
  });
}

/** Returns a function that undoes the removal, provided that the cart has not changed since. */
export function removeCartLine(context: ServiceContext, lineId: string): () => void {
  const { database } = context;
  const previousCart = findActiveCart(database);
  editCart(context, cart =>
    replaceLines(
      cart,
      cart.lines.filter(line => line.id !== lineId)
    )
  );
  const expectedJson = JSON.stringify(findActiveCart(database));
  return function undoRemoval() {
    if (!previousCart || JSON.stringify(findActiveCart(database)) !== expectedJson) {
      throw new RuleError('checkout.errors.cartChanged', `The cart changed after lineId=${lineId} was removed`);
    }
    saveCart(database, previousCart);
  };
}

/**
 * Applies a change to the active cart. The round-down and the approval are reset unless the change sets them.
 * Validates before it saves, so a refused edit leaves the cart as it was.
 */
export function editCart({ database, platform }: ServiceContext, getChange: (cart: Cart) => Partial<Cart>): Cart {
  const stored = findActiveCart(database) ?? createEmptyCart(generateSaleId(platform));
  const unrounded = { ...stored, discount: getEnteredDiscount(stored), roundingDiscount: 0 };
  const edited = { ...unrounded, approvedBy: null, ...getChange(unrounded) };
  if (edited.lines.length === 0) {
    deleteCart(database, edited.id);
  } else {
    checkCart(edited);
    saveCart(database, edited);
  }
  return edited;
}

function createEmptyCart(id: string): Cart {
  return { id, lines: [], discount: 0, roundingDiscount: 0, approvedBy: null, heldAt: null };
}

function editLine(context: ServiceContext, lineId: string, getLine: (line: CartLine) => CartLine): Cart {
  return editCart(context, cart =>
    replaceLines(
      cart,
      cart.lines.map(line => (line.id === lineId ? getLine(line) : line))
    )
  );
}

function mergeLine(lines: CartLine[], newLine: CartLine): CartLine[] {
  const { productId, unitPrice, quantity, discount } = newLine;
  const match = lines.find(
    line => line.sellMode === 'unit' && line.productId === productId && line.unitPrice === unitPrice
  );
  if (!match || newLine.sellMode === 'weight') return [...lines, newLine];
  return lines.map(line =>
    line === match ? { ...line, quantity: line.quantity + quantity, discount: line.discount + discount } : line
  );
}

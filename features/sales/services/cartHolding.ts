import { findProduct } from '@/features/catalog/repositories/productRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import type { CartLine } from '@/shared/database/schema/carts';
import { requireValue, RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';

import { type Cart, countHeldCarts, findActiveCart, findCart, saveCart } from '../repositories/cartRepository';
import { editCart } from './cartEditing';
import { replaceLines, reviseLine } from './cartLines';
import { computeCartTotals } from './cartTotals';

export const MAX_HELD_CARTS = 20;

export interface Repricing {
  /** `line` is as it was held. `newPrice` is null for a line that was removed. */
  changes: { line: CartLine; newPrice: Halalas | null }[];
  oldTotal: Halalas;
  newTotal: Halalas;
}

export function holdCart(context: ServiceContext): void {
  if (countHeldCarts(context.database) >= MAX_HELD_CARTS) {
    throw new RuleError('checkout.errors.tooManyHeldCarts', `${MAX_HELD_CARTS} carts are already held`, {
      limit: MAX_HELD_CARTS,
    });
  }
  deactivateCart(context);
}

/** Makes a held cart the active one, at the current prices. A cart that was active is held in its turn. */
export function resumeCart(context: ServiceContext, cartId: string): Repricing {
  const { database } = context;
  return runTransaction(database, () => {
    const cart = requireValue(findCart(database, cartId), `cart ${cartId}`);
    deactivateCart(context);
    saveCart(database, { ...cart, heldAt: null });
    return repriceActiveCart(context, cart);
  });
}

function deactivateCart({ database, platform }: ServiceContext): void {
  const cart = findActiveCart(database);
  if (cart) saveCart(database, { ...cart, heldAt: platform.clock.getTime() });
}

function repriceActiveCart(context: ServiceContext, cart: Cart): Repricing {
  const prices = cart.lines.map(line => ({ line, newPrice: findCurrentPrice(context.database, line) }));
  const changes = prices.filter(({ line, newPrice }) => newPrice !== line.unitPrice);
  const lines = prices.flatMap(({ line, newPrice }) => {
    if (newPrice === null) return [];
    return newPrice === line.unitPrice ? line : reviseLine(line, { unitPrice: newPrice });
  });
  const repriced = changes.length === 0 ? cart : editCart(context, current => replaceLines(current, lines));
  return { changes, oldTotal: computeCartTotals(cart).total, newTotal: computeCartTotals(repriced).total };
}

/** Returns null if the product is archived, or has another sell mode, in which the line's quantity has no meaning. */
function findCurrentPrice(database: Database, line: CartLine): Halalas | null {
  const product = findProduct(database, line.productId);
  return product && !product.isArchived && product.sellMode === line.sellMode ? product.price : null;
}

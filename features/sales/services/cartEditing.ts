import type { Product } from '@/features/catalog/repositories/productRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { CartLine } from '@/shared/database/schema/carts';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { type Cart, deleteCart, findActiveCart, saveCart } from '../repositories/cartRepository';
import { checkCart } from './cartRules';

/** Units of one product at one price share a line. Each weighing is a line of its own. */
export function addToCart(
  context: ServiceContext,
  product: Product,
  quantity: Thousandths,
  discount: Halalas = 0
): Cart {
  const { id: productId, nameAr, nameEn, sellMode, price: unitPrice } = product;
  const existingLine = findActiveCart(context.database)?.lines.find(
    line => line.sellMode === 'unit' && line.productId === productId && line.unitPrice === unitPrice
  );
  if (sellMode === 'unit' && existingLine) {
    return updateCartLine(context, existingLine.id, {
      quantity: existingLine.quantity + quantity,
      discount: existingLine.discount + discount,
    });
  }
  const line = {
    id: context.platform.crypto.generateId(),
    productId,
    nameAr,
    nameEn,
    sellMode,
    unitPrice,
    quantity,
    discount,
  };
  return editCart(context, cart => ({ lines: [...cart.lines, line] }));
}

export function updateCartLine(
  context: ServiceContext,
  lineId: string,
  change: Partial<Pick<CartLine, 'quantity' | 'discount'>>
): Cart {
  return editCart(context, cart => ({
    lines: cart.lines.map(line => (line.id === lineId ? { ...line, ...change } : line)),
  }));
}

export function removeCartLine(context: ServiceContext, lineId: string): Cart {
  return editCart(context, cart => ({ lines: cart.lines.filter(line => line.id !== lineId) }));
}

export function setCartDiscount(context: ServiceContext, discount: Halalas): Cart {
  return editCart(context, () => ({ discount }));
}

/** Validates before it saves, so a refused edit leaves the cart as it was. */
function editCart({ database, platform }: ServiceContext, getChange: (cart: Cart) => Partial<Cart>): Cart {
  const current = findActiveCart(database) ?? {
    id: platform.crypto.generateId(),
    lines: [],
    discount: 0,
    approvedBy: null,
  };
  const edited = { ...current, ...getChange(current) };
  if (edited.lines.length === 0) {
    deleteCart(database, edited.id);
  } else {
    checkCart(edited);
    saveCart(database, edited);
  }
  return edited;
}

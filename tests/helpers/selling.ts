import { randomUUID } from 'node:crypto';

import type { ActiveDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { createProduct, type NewProduct } from '@/features/catalog/services/saveProduct';
import { findActiveCart } from '@/features/sales/repositories/cartRepository';
import { addToCart } from '@/features/sales/services/cartEditing';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { completeSale } from '@/features/sales/services/completeSale';
import { getReceipt, type Receipt } from '@/features/sales/services/receipt';
import { type RefundRequest, refundSale } from '@/features/sales/services/refundSale';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

/** Tomatoes at 8.50 per kg, unless overridden. */
export function addProduct(device: ActiveDevice, overrides: Partial<NewProduct> = {}): Product {
  return createProduct(device, device.actor, {
    nameAr: 'طماطم',
    nameEn: 'Tomatoes',
    sellMode: 'weight',
    price: 8_50,
    ...overrides,
  });
}

export function payCartInCash(device: ActiveDevice, tendered?: Halalas): Receipt {
  const cart = findActiveCart(device.database)!;
  const amount = computeCartTotals(cart).total;
  completeSale(device, {
    cartId: cart.id,
    cashierId: device.actor.actorId,
    payments: [{ method: 'cash', amount, tendered: tendered ?? amount, cardReference: null }],
  });
  return getReceipt(device.database, cart.id);
}

export function sellProduct(device: ActiveDevice, product: Product, quantity: Thousandths = 1250): Receipt {
  addToCart(device, product, quantity);
  return payCartInCash(device);
}

/** Pays `cardAmount` by card and the rest in cash. */
export function payCartBySplit(
  device: ActiveDevice,
  cardAmount: Halalas,
  cardReference: string | null = null
): Receipt {
  const cart = findActiveCart(device.database)!;
  const cashAmount = computeCartTotals(cart).total - cardAmount;
  completeSale(device, {
    cartId: cart.id,
    cashierId: device.actor.actorId,
    payments: [
      { method: 'cash', amount: cashAmount, tendered: cashAmount, cardReference: null },
      { method: 'card', amount: cardAmount, tendered: null, cardReference },
    ],
  });
  return getReceipt(device.database, cart.id);
}

/** A request to return `quantities[i]` of line `i` to stock, for cash. */
export function buildReturnRequest(saleId: string, quantities: Thousandths[]): RefundRequest {
  return {
    creditNoteId: randomUUID(),
    saleId,
    isVoid: false,
    quantities,
    method: 'cash',
    reason: 'Poor quality',
    wasteReason: null,
  };
}

export function returnItems(device: ActiveDevice, saleId: string, quantities: Thousandths[]): Receipt {
  return submitRefund(device, buildReturnRequest(saleId, quantities));
}

export function voidSale(device: ActiveDevice, saleId: string): Receipt {
  return submitRefund(device, { ...buildReturnRequest(saleId, []), isVoid: true, method: 'original' });
}

function submitRefund(device: ActiveDevice, request: RefundRequest): Receipt {
  refundSale(device, device.actor, request);
  return getReceipt(device.database, request.creditNoteId);
}

import { eq } from 'drizzle-orm';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { products } from '@/shared/database/schema/catalog';
import { addProduct } from '@/tests/helpers/selling';

import { findActiveCart, listHeldCarts } from '../repositories/cartRepository';
import { addToCart, setCartDiscount } from './cartEditing';
import { holdCart, MAX_HELD_CARTS, resumeCart } from './cartHolding';

let device: ActiveDevice;
let tomatoes: Product;

function holdTomatoes(quantity = 1000): string {
  const { id } = addToCart(device, tomatoes, quantity);
  holdCart(device);
  return id;
}

function updateTomatoes(change: Partial<Product>): void {
  device.database.update(products).set(change).where(eq(products.id, tomatoes.id)).run();
}

beforeEach(async () => {
  device = await createOfflineDevice();
  tomatoes = addProduct(device);
});

test('the next item after a hold starts a new cart', () => {
  holdTomatoes();
  expect(addToCart(device, tomatoes, 500).lines).toMatchObject([{ quantity: 500 }]);
});

test('a cart resumes unchanged while prices are unchanged', () => {
  addToCart(device, tomatoes, 1000);
  const expectedCart = setCartDiscount(device, 50);
  holdCart(device);
  expect(resumeCart(device, expectedCart.id).changes).toEqual([]);
  expect(findActiveCart(device.database)).toEqual(expectedCart);
});

test('resuming holds the active cart', () => {
  const heldId = holdTomatoes();
  const activeId = addToCart(device, tomatoes, 500).id;
  resumeCart(device, heldId);
  expect(listHeldCarts(device.database)).toMatchObject([{ id: activeId }]);
});

test('resuming applies and reports a new price', () => {
  const cartId = holdTomatoes(2000);
  updateTomatoes({ price: 9_00 });
  expect(resumeCart(device, cartId)).toMatchObject({ changes: [{ newPrice: 9_00 }], oldTotal: 17_00, newTotal: 18_00 });
  expect(findActiveCart(device.database)?.lines).toMatchObject([{ unitPrice: 9_00, quantity: 2000 }]);
});

test('a lower price prorates a discount that would exceed the total', () => {
  addToCart(device, tomatoes, 1000);
  const { id } = setCartDiscount(device, 4_25);
  holdCart(device);
  updateTomatoes({ price: 2_00 });
  expect(resumeCart(device, id).newTotal).toBe(1_00);
});

test.each([{ isArchived: true }, { sellMode: 'unit' as const }])('resuming removes a product changed to %j', change => {
  const cartId = holdTomatoes(1250);
  updateTomatoes(change);
  expect(resumeCart(device, cartId)).toMatchObject({ changes: [{ newPrice: null }], newTotal: 0 });
  expect(findActiveCart(device.database)).toBeUndefined();
});

test('a hold past the limit is refused and keeps the cart active', () => {
  for (let index = 0; index < MAX_HELD_CARTS; index++) holdTomatoes();
  expect(holdTomatoes).toThrow('already held');
  expect(findActiveCart(device.database)?.lines).toHaveLength(1);
});

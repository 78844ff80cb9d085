import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { updateProduct } from '@/features/catalog/services/saveProduct';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { pullLevels } from '@/tests/helpers/stock';

import { countLowStockProducts } from '../repositories/stockRepository';

let device: ActiveDevice;
let product: Product;
let alerts: string[][];

beforeEach(async () => {
  device = await createOfflineDevice();
  product = addProduct(device, { reorderLevel: 4000 });
  pullQuantity('5.000');
  alerts = [];
  device.events.on('lowStock', productIds => alerts.push(productIds));
});

/** Pulls a level that includes all of this device's moves. */
function pullQuantity(quantity: string) {
  pullLevels(device, [{ product_id: product.id, quantity }], { last_sequence_number: 1000 });
}

test('a sale that leaves stock above the reorder level raises no alert', () => {
  sellProduct(device, product, 999);
  expect(alerts).toEqual([]);
});

test('a sale down to exactly the reorder level raises an alert', () => {
  sellProduct(device, product, 1000);
  expect(alerts).toEqual([[product.id]]);
});

test('further sales and their sync do not repeat the alert', () => {
  sellProduct(device, product, 1500);
  sellProduct(device, product, 1000);
  pullQuantity('2.000');
  expect(alerts).toHaveLength(1);
});

test("another device's sale raises the alert at the pull", () => {
  pullQuantity('3.500');
  expect(alerts).toEqual([[product.id]]);
});

test('a second crossing after restocking raises a second alert', () => {
  ['3.500', '20.000', '4.000'].forEach(pullQuantity);
  expect(alerts).toHaveLength(2);
});

test('crossing a lowered reorder level raises a second alert', () => {
  pullQuantity('3.500');
  updateProduct(device, device.actor, product.id, { reorderLevel: 2000 });
  pullQuantity('1.000');
  expect(alerts).toHaveLength(2);
});

test('an archived product raises no alert and is not counted as low', () => {
  updateProduct(device, device.actor, product.id, { isArchived: true });
  pullQuantity('1.000');
  expect(alerts).toEqual([]);
  expect(countLowStockProducts(device.database)).toBe(0);
});

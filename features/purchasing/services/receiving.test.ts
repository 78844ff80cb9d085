import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { DAY_MS } from '@/shared/utils/dates';
import { addDraft, addSupplier, buildLine, buyProduct } from '@/tests/helpers/purchasing';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { listPurchases } from '../repositories/purchaseRepository';
import { findLastLine, listLastLines } from '../repositories/receivedLineRepository';
import { ensureCorrection, MAX_LINE_COUNT } from './drafts';
import { computePurchaseAmounts } from './purchaseAmounts';
import { receivePurchase, reversePurchase } from './receiving';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice();
  product = addProduct(device);
});

function getLevel() {
  return getStockLevel(device.database, product.id);
}

function advanceOneDay() {
  const time = device.platform.clock.getTime() + DAY_MS;
  device.platform.clock = { getTime: () => time };
}

test('a draft adds no stock', () => {
  addDraft(device, [buildLine(product)]);
  expect(getLevel().quantity).toBe(0);
});

test('10 kg at 4.00 into a stock of -10 kg at 3.00 gives 0 kg at 4.00', () => {
  buyProduct(device, product, { quantity: 1000, price: 3_00 });
  sellProduct(device, product, 11_000);
  buyProduct(device, product, { quantity: 10_000, price: 4_00 });
  expect(getLevel()).toMatchObject({ quantity: 0, averageCost: 4_00 });
});

test('20 at 3.30 into a stock of -2 without a cost gives an average of 3.30', () => {
  sellProduct(device, product, 2000);
  buyProduct(device, product, { quantity: 20_000, price: 3_30 });
  expect(getLevel().averageCost).toBe(3_30);
});

test('10 cartons at 18.00 with 68.400 kg cost 2.63 per kg and stay 180.00', () => {
  buyProduct(device, product, { cartonCount: 10, price: 18_00, quantity: 68_400 });
  sellProduct(device, product, 1250);
  expect(getLevel()).toMatchObject({ quantity: 67_150, averageCost: 2_63 });
  expect(computePurchaseAmounts(listPurchases(device.database, 1)[0]!).total).toBe(180_00);
});

test('recoverable VAT is not part of the average cost', () => {
  buyProduct(device, product, { price: 2_30 }, { vatMode: 'inclusive' });
  expect(getLevel().averageCost).toBe(2_00);
});

test('a purchase cannot be received twice', () => {
  const { id } = buyProduct(device, product);
  expect(() => receivePurchase(device, device.actor, id)).toThrow('Expected a draft');
});

test('lines without a price move to a new draft', () => {
  const draft = addDraft(device, [buildLine(product), buildLine(product, { quantity: 3000, price: null })]);
  receivePurchase(device, device.actor, draft.id);
  expect(listPurchases(device.database, 10)).toMatchObject([
    { status: 'draft', lines: [{ quantity: 3000 }] },
    { status: 'received', lines: [{ quantity: 10_000 }] },
  ]);
});

test('a draft without a complete line is refused and stays as it was', () => {
  const draft = addDraft(device, [buildLine(product, { price: null })]);
  expect(() => receivePurchase(device, device.actor, draft.id)).toThrow('no complete line');
  expect(listPurchases(device.database, 10)).toEqual([draft]);
});

test('a draft past the line limit is refused', () => {
  const lines = Array.from({ length: MAX_LINE_COUNT + 1 }, () => buildLine(product));
  expect(() => addDraft(device, lines)).toThrow('at most 200 lines');
});

test("a new draft has the VAT mode of the supplier's last purchase", () => {
  const supplierId = addSupplier(device).id;
  buyProduct(device, product, {}, { supplierId, vatMode: 'exclusive' });
  expect(addDraft(device, [], { supplierId }).vatMode).toBe('exclusive');
});

test('a reversal restores the average cost after a sale at the mistyped cost', () => {
  buyProduct(device, product);
  const mistyped = buyProduct(device, product, { price: 40_00 });
  sellProduct(device, product, 4000);
  reversePurchase(device, device.actor, mistyped.id);
  expect(getLevel()).toMatchObject({ quantity: 6000, averageCost: 2_00 });
});

test('a purchase cannot be reversed twice', () => {
  const { id } = buyProduct(device, product);
  reversePurchase(device, device.actor, id);
  expect(() => reversePurchase(device, device.actor, id)).toThrow('Expected a received purchase');
});

test('a correction is received as of the reversed purchase', () => {
  const mistyped = buyProduct(device, product);
  advanceOneDay();
  reversePurchase(device, device.actor, mistyped.id);
  const correction = ensureCorrection(device, device.actor, mistyped.id);
  expect(receivePurchase(device, device.actor, correction.id).receivedAt).toBe(mistyped.receivedAt);
});

test('a reversed purchase has only one correction', () => {
  const { id } = buyProduct(device, product);
  reversePurchase(device, device.actor, id);
  const correction = receivePurchase(device, device.actor, ensureCorrection(device, device.actor, id).id);
  expect(ensureCorrection(device, device.actor, id).id).toBe(correction.id);
});

test('the last line of a product is from its latest purchase that is not reversed', () => {
  buyProduct(device, product, { price: 2_00 });
  advanceOneDay();
  buyProduct(device, product, { price: 3_00 });
  advanceOneDay();
  reversePurchase(device, device.actor, buyProduct(device, product, { price: 40_00 }).id);
  expect(findLastLine(device.database, product.id)?.price).toBe(3_00);
});

test("a supplier's last costs exclude other suppliers", () => {
  const supplierId = addSupplier(device).id;
  buyProduct(device, product, { price: 2_00 }, { supplierId });
  advanceOneDay();
  buyProduct(device, product, { price: 3_00 });
  expect(listLastLines(device.database, supplierId)).toMatchObject([{ price: 2_00 }]);
});

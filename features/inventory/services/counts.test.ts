import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { listPendingPayloads } from '@/shared/database/outbox';
import { encodeInstant, MINUTE_MS } from '@/shared/utils/dates';
import { RuleError } from '@/shared/utils/errors';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { createIncreasingClock, getQuantity, pullLevels } from '@/tests/helpers/stock';

import { findCountDraft } from '../repositories/countRepository';
import { countProduct, saveCountLine, startCount, submitCount } from './counts';
import { listDraftVariances } from './countVariance';
import { MAX_RECORD_LINES } from './stockEntry';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

function enterQuantity(quantity: number, productId = product.id) {
  startCount(device, null);
  saveCountLine(device, { productId, quantity });
}

test('a draft shows its variance and leaves the level unchanged', () => {
  enterQuantity(47_500);
  expect(listDraftVariances(device.database)).toMatchObject([{ variance: -2500, varianceCost: -7_50 }]);
  expect(getQuantity(device, product)).toBe(50_000);
});

test('a sale between counting and submitting stays subtracted', () => {
  enterQuantity(49_000);
  sellProduct(device, product, 2000);
  submitCount(device, device.actor);
  expect(getQuantity(device, product)).toBe(47_000);
});

test('each line is pushed with the instant at which it was counted', () => {
  device.platform.clock = { getTime: () => Date.parse('2027-01-08T08:00:00Z') };
  enterQuantity(49_000);
  device.platform.clock = { getTime: () => Date.parse('2027-01-08T09:00:00Z') };
  submitCount(device, device.actor);
  expect(listPendingPayloads(device.database, 'stock_count')).toMatchObject([
    { lines: [{ counted_quantity: '49.000', counted_at: '2027-01-08T08:00:00.000Z' }] },
  ]);
});

test('a pulled sale from before the line was counted corrects the variance', () => {
  enterQuantity(45_000);
  pullLevels(device, [{ product_id: product.id, quantity: '45.000' }]);
  expect(listDraftVariances(device.database)).toMatchObject([{ variance: 0 }]);
});

test('a pulled sale from after the line was counted leaves the variance unchanged', () => {
  enterQuantity(49_000);
  pullLevels(device, [{ product_id: product.id, quantity: '45.000', moved_at: encodeInstant(Date.now() + MINUTE_MS) }]);
  expect(listDraftVariances(device.database)).toMatchObject([{ variance: -1000 }]);
});

test('an older draft line does not override a newer count of the product', () => {
  enterQuantity(45_000);
  countProduct(device, device.actor, { productId: product.id, quantity: 30_000 });
  submitCount(device, device.actor);
  expect(getQuantity(device, product)).toBe(30_000);
});

test('submitting twice appends one record', () => {
  enterQuantity(0);
  submitCount(device, device.actor);
  submitCount(device, device.actor);
  expect(listPendingPayloads(device.database, 'stock_count')).toHaveLength(1);
});

test('a count with more lines than a record holds is split under one id', () => {
  for (let index = 0; index <= MAX_RECORD_LINES; index++) enterQuantity(1000, `product-${index}`);
  const { id } = findCountDraft(device.database)!;
  submitCount(device, device.actor);
  const payloads = listPendingPayloads(device.database, 'stock_count');
  expect(payloads.map(payload => [payload.id, payload.lines.length])).toEqual([
    [id, MAX_RECORD_LINES],
    [id, 1],
  ]);
});

test('a count without lines is refused', () => {
  startCount(device, null);
  expect(() => submitCount(device, device.actor)).toThrow('has no lines');
});

test.each([-1, 0.5, 100_000_000])('a counted quantity of %d thousandths is refused', quantity => {
  expect(() => enterQuantity(quantity)).toThrow(RuleError);
});

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import type { PullPage, Schemas } from '@/shared/api/types';
import { listPendingRecords, saveRecordResult } from '@/shared/database/outbox';
import { DAY_MS, encodeInstant } from '@/shared/utils/dates';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { createIncreasingClock, getQuantity, pullLevels } from '@/tests/helpers/stock';

import { getStockLevel } from '../repositories/stockRepository';
import { countProduct } from './counts';
import { listDeviceMoves } from './stockHistory';
import { applyLocalMoves } from './stockMoves';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

/** Marks every record as answered, and returns the last sequence number. */
function answerRecords(result: Schemas['RecordResult'] = { status: 200 }): number {
  const sequenceNumbers = listPendingRecords(device.database, 100).map(record => record.sequence_number);
  sequenceNumbers.forEach(sequenceNumber => saveRecordResult(device.database, sequenceNumber, result, Date.now()));
  return Math.max(...sequenceNumbers);
}

function pullQuantity(quantity: string, page: Partial<PullPage> = {}) {
  pullLevels(device, [{ product_id: product.id, quantity }], page);
}

test('a pulled level keeps the moves that the server has not processed', () => {
  sellProduct(device, product, 1000);
  const last_sequence_number = answerRecords();
  sellProduct(device, product, 2000);
  pullQuantity('40.000', { last_sequence_number });
  expect(getQuantity(device, product)).toBe(38_000);
});

test('a pending receipt is weighted into the pulled average cost', () => {
  const record = { sequenceNumber: 99, occurredAt: Date.now() };
  applyLocalMoves(device, record, [{ type: 'purchase', productId: product.id, quantity: 10_000, cost: 50_00 }]);
  pullQuantity('10.000');
  expect(getStockLevel(device.database, product.id)).toMatchObject({ quantity: 20_000, averageCost: 4_00 });
});

test("another device's receipt can be reversed offline", () => {
  const receipt = {
    reference_id: 'purchase',
    quantity: '10.000',
    cost: '300.00',
    previous_quantity: '10.000',
    previous_average_cost: '3.00',
  };
  pullLevels(device, [
    { product_id: product.id, quantity: '15.000', average_cost: '16.50', recent_receipts: [receipt] },
  ]);
  applyLocalMoves(device, { sequenceNumber: 99, occurredAt: Date.now() }, [
    { type: 'purchase_reversal', productId: product.id, quantity: -10_000, cost: -300_00, referenceId: 'purchase' },
  ]);
  expect(getStockLevel(device.database, product.id)).toMatchObject({ quantity: 5000, averageCost: 3_00 });
});

test('a pending count absorbs an earlier sale that a pull brings', () => {
  countProduct(device, device.actor, { productId: product.id, quantity: 45_000 });
  sellProduct(device, product, 1000);
  pullQuantity('45.000');
  expect(getQuantity(device, product)).toBe(44_000);
});

test('a pulled count absorbs an earlier pending sale', () => {
  sellProduct(device, product, 5000);
  const instant = encodeInstant(device.platform.clock.getTime());
  pullLevels(device, [{ product_id: product.id, quantity: '45.000', moved_at: instant, counted_at: instant }]);
  expect(getQuantity(device, product)).toBe(45_000);
});

test('a processed move stays applied until the page with its level arrives', () => {
  sellProduct(device, product, 1000);
  pullLevels(device, [], { last_sequence_number: answerRecords(), has_more: true });
  expect(getQuantity(device, product)).toBe(49_000);
});

test('a processed move is not applied again to a level on an early page', () => {
  sellProduct(device, product, 1000);
  pullQuantity('49.000', { last_sequence_number: answerRecords(), has_more: true });
  expect(getQuantity(device, product)).toBe(49_000);
});

test('the move of a refused record is removed from the level', () => {
  sellProduct(device, product, 1000);
  answerRecords({ status: 403, error: { code: 'forbidden', message: 'refused' } });
  pullLevels(device, []);
  expect(getQuantity(device, product)).toBe(50_000);
});

test('after a restore, the moves that the server lost are applied again', () => {
  sellProduct(device, product, 1000);
  pullQuantity('42.000', { last_sequence_number: answerRecords() });
  pullQuantity('50.000', { epoch: 'second' });
  expect(getQuantity(device, product)).toBe(49_000);
});

test('after a restore, a level that the server lacks is reset on the last page', () => {
  pullLevels(device, [], { epoch: 'second', has_more: true });
  expect(getQuantity(device, product)).toBe(50_000);
  pullLevels(device, [], { epoch: 'second' });
  expect(getQuantity(device, product)).toBe(0);
});

test('after 30 days, synced moves are deleted and unsynced moves are kept', () => {
  sellProduct(device, product, 1000);
  const last_sequence_number = answerRecords();
  sellProduct(device, product, 2000);
  pullQuantity('49.000', { last_sequence_number, server_time: encodeInstant(Date.now() + 31 * DAY_MS) });
  expect(listDeviceMoves(device.database, product.id)).toMatchObject([{ quantity: -2000 }]);
});

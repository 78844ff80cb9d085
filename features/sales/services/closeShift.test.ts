import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { recordCashMovement } from '@/features/shifts/services/recordCashMovement';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { countUnsyncedRecords, listPendingPayloads } from '@/shared/database/outbox';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, payCartBySplit, payCartInCash, returnItems, sellProduct, voidSale } from '@/tests/helpers/selling';

import { addToCart } from './cartEditing';
import { closeShift } from './closeShift';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test('opening cash of 100 and a sale of 40 with 50 tendered give expected cash of 140', () => {
  addToCart(device, addProduct(device, { price: 40_00 }), 1000);
  payCartInCash(device, 50_00);
  expect(closeShift(device, device.actor, 135_00).closing.expectedCash).toBe(140_00);
});

test('expected cash includes refunds and cash movements, and excludes card payments', () => {
  addToCart(device, addProduct(device, { price: 50_00 }), 1000);
  returnItems(device, payCartBySplit(device, 30_00).sale.id, [100]);
  recordCashMovement(device, device.actor, { direction: 'paid_in', amount: 200_00, reason: 'Change' });
  recordCashMovement(device, device.actor, { direction: 'paid_out', amount: 12_50, reason: 'Bags' });
  expect(closeShift(device, device.actor, 0).closing).toMatchObject({
    invoiceCount: 1,
    creditNoteCount: 1,
    cashSales: 20_00,
    cardSales: 30_00,
    cashRefunds: 5_00,
    netVat: 5_87,
    expectedCash: 302_50,
  });
});

test('a refund of an earlier sale belongs to the current shift', () => {
  const saleId = sellProduct(device, addProduct(device)).sale.id;
  closeShift(device, device.actor, 0);
  openShift(device, device.actor, 50_00);
  voidSale(device, saleId);
  expect(closeShift(device, device.actor, 0).closing).toMatchObject({ cashSales: 0, expectedCash: 39_37 });
});

test('two offline sales stay in their shift after it is closed and another is opened', async () => {
  device = await createOnlineDevice();
  const product = addProduct(device);
  sellProduct(device, product);
  sellProduct(device, product);
  const { id } = closeShift(device, device.actor, 121_26);
  openShift(device, device.actor, 0);
  expect(listPendingPayloads(device.database, 'sale').map(sale => sale.shift_id)).toEqual([id, id]);

  await runSyncCycle(device);

  expect(countUnsyncedRecords(device.database)).toBe(0);
});

test("a manager closes a cashier's shift", async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  const manager = await addOfflineMember(device, 'manager');
  expect(closeShift(device, manager, 0).closing.closedBy).toBe(manager.actorId);
});

test("a cashier cannot close another member's shift without approval", async () => {
  const cashier = await addOfflineMember(device, 'cashier');
  expect(() => closeShift(device, cashier, 0)).toThrow('does not belong');
});

test('a closed shift cannot be counted again', () => {
  closeShift(device, device.actor, 0);
  expect(() => closeShift(device, device.actor, 100_00)).toThrow('no open shift');
});

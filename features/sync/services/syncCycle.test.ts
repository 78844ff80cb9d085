import { findProduct } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { getReceipt } from '@/features/sales/services/receipt';
import { appendRecord, countUnsyncedRecords, getRecordStatus } from '@/shared/database/outbox';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { dropNextResponse, setOnline } from '@/tests/helpers/server';

import { runSyncCycle } from './syncCycle';

let device: OnlineDevice;

beforeEach(async () => {
  device = await createOnlineDevice();
});

test('a sale stays queued while the server is unreachable', async () => {
  sellProduct(device, addProduct(device));
  setOnline(device.platform, false);
  await expect(runSyncCycle(device)).rejects.toThrow('unreachable');
  expect(countUnsyncedRecords(device.database, 'sale')).toBe(1);
});

test('a product reaches another device', async () => {
  const product = addProduct(device);
  await runSyncCycle(device);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  expect(findProduct(otherDevice.database, product.id)).toMatchObject({ nameAr: 'طماطم', price: 8_50 });
});

test('stock is subtracted once when a push response is lost', async () => {
  const product = addProduct(device);
  sellProduct(device, product, 1000);
  dropNextResponse(device.platform, '/sync/push');
  await expect(runSyncCycle(device)).rejects.toThrow('unreachable');
  await runSyncCycle(device);
  expect(getStockLevel(device.database, product.id)).toMatchObject({ quantity: -1000, hasPendingMoves: false });
});

test('a refused record does not block the sale after it', async () => {
  const refused = appendRecord(device, device.actor, 'shift_open', { id: 'not-a-uuid', opening_cash: '0.00' });
  const { sale } = sellProduct(device, addProduct(device));
  await runSyncCycle(device);
  expect(getRecordStatus(device.database, refused.sequenceNumber)).toBe('failed');
  expect(getReceipt(device.database, sale.id).deliveryState).toMatch(/pending|reported/);
});

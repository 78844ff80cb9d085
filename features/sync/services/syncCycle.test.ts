import { findProduct, listActiveProducts } from '@/features/catalog/repositories/productRepository';
import { changePrices } from '@/features/catalog/services/changePrices';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { fetchAllShiftDays, fetchNegativeStockReport, fetchVatReport } from '@/features/reports/services/reportApi';
import { addToCart } from '@/features/sales/services/cartEditing';
import { closeShift } from '@/features/sales/services/closeShift';
import { getReceipt } from '@/features/sales/services/receipt';
import { openShift } from '@/features/shifts/services/openShift';
import { appendRecord, countUnsyncedRecords, getRecordStatus } from '@/shared/database/outbox';
import { DAY_MS, formatDate } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, payCartInCash, sellProduct } from '@/tests/helpers/selling';
import { dropNextResponse, setOnline } from '@/tests/helpers/server';

import { runSyncCycle } from './syncCycle';

const RECENT_DAYS = {
  branchId: undefined,
  period: { startDate: formatDate(Date.now()), endDate: formatDate(Date.now() + DAY_MS) },
};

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

test('two offline sales from a stock of 0 are accepted, and the report flags the stock', async () => {
  const product = addProduct(device);
  sellProduct(device, product, 1000);
  sellProduct(device, product, 1000);
  await runSyncCycle(device);
  expect((await fetchNegativeStockReport(device, undefined)).levels).toMatchObject([{ quantity: '-2.000' }]);
});

test('offline sales stay in the shift that was closed before they synced', async () => {
  const product = addProduct(device);
  const { shiftId } = sellProduct(device, product).sale;
  sellProduct(device, product);
  closeShift(device, device.actor, 0);
  openShift(device, device.actor, 0);
  await runSyncCycle(device);
  const shifts = (await fetchAllShiftDays(device, RECENT_DAYS)).flatMap(day => day.shifts);
  expect(shifts.find(shift => shift.id === shiftId)?.sales.invoice_count).toBe(2);
});

test('an offline sale keeps its price when another device has changed it', async () => {
  const product = addProduct(device, { price: 6_00 });
  await runSyncCycle(device);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  changePrices(otherDevice, otherDevice.actor, [{ productId: product.id, newPrice: 7_50 }], 'store');
  await runSyncCycle(otherDevice);
  sellProduct(device, product, 1000);
  await runSyncCycle(device);
  expect(await fetchVatReport(device, RECENT_DAYS)).toMatchObject({ invoices: { total: '6.00' }, output_vat: '0.78' });
});

test('a device that pulls while 80 prices are pushed receives them all', async () => {
  const changes = Array.from({ length: 80 }, () => ({ productId: addProduct(device).id, newPrice: 7_50 }));
  await runSyncCycle(device);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  changePrices(device, device.actor, changes, 'store');
  const push = runSyncCycle(device);
  while (countUnsyncedRecords(device.database) > 0) await runSyncCycle(otherDevice);
  await push;
  await runSyncCycle(otherDevice);
  expect(listActiveProducts(otherDevice.database).map(product => product.price)).toEqual(Array(80).fill(7_50));
});

test('a backlog of the largest carts is pushed in several requests', async () => {
  const product = addProduct(device, { nameAr: 'ط'.repeat(127), nameEn: 'T'.repeat(127) });
  for (let saleIndex = 0; saleIndex < 5; saleIndex++) {
    for (let lineIndex = 0; lineIndex < 300; lineIndex++) addToCart(device, product, 1000);
    payCartInCash(device);
  }
  const sendRequest = jest.spyOn(device.platform, 'fetch');
  await runSyncCycle(device);
  expect(sendRequest.mock.calls.filter(([request]) => request.url.endsWith('/sync/push'))).toHaveLength(2);
  expect(countUnsyncedRecords(device.database)).toBe(0);
});

test('a record is pushed once by two concurrent cycles', async () => {
  addProduct(device);
  const sendRequest = jest.spyOn(device.platform, 'fetch');
  await Promise.all([runSyncCycle(device), runSyncCycle(device)]);
  expect(sendRequest.mock.calls.filter(([request]) => request.url.endsWith('/sync/push'))).toHaveLength(1);
});

test('a session token that expires straight after its refresh does not sign the member out', async () => {
  const sendRequest = device.platform.fetch;
  device.platform.fetch = (request, options) => {
    request.headers.set('Authorization', 'Bearer expired');
    return sendRequest(request, options);
  };
  await expect(runSyncCycle(device)).rejects.toMatchObject({ code: 'invalid_token' });
  expect(device.session.findLogin()).toBeDefined();
});

test('a refused refresh signs the member out and keeps the unsynced sale', async () => {
  sellProduct(device, addProduct(device));
  await device.session.saveLogin({ ...device.session.findLogin()!, sessionToken: 'revoked', refreshToken: 'revoked' });
  await runSyncCycle(device);
  expect(device.session.findLogin()).toBeUndefined();
  expect(countUnsyncedRecords(device.database, 'sale')).toBe(1);
});

test('a backlog drains over a connection that times out on a body over 100 kB', async () => {
  const product = addProduct(device);
  Array.from({ length: 20 }, () => sellProduct(device, product));
  const sendRequest = device.platform.fetch;
  device.platform.fetch = async (request, options) => {
    if ((await request.clone().text()).length > 100_000) throw new TypeError('Timed out');
    return sendRequest(request, options);
  };
  await Promise.allSettled(Array.from({ length: 5 }, () => runSyncCycle(device)));
  expect(countUnsyncedRecords(device.database)).toBe(0);
});

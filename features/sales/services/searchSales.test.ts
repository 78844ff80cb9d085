import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { addProduct, sellProduct, voidSale } from '@/tests/helpers/selling';

import { closeShift } from './closeShift';
import { searchSales } from './searchSales';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function listEntries(text: string, limit = 10) {
  return searchSales(device.database, device.actor.actorId, text, limit).entries;
}

function listNumbers(text: string, limit?: number) {
  return listEntries(text, limit).map(entry => entry.sale.invoiceNumber);
}

/** Returns the receipt of the first shift. */
function sellInTwoShifts() {
  const product = addProduct(device);
  const receipt = sellProduct(device, product);
  closeShift(device, device.actor, 0);
  openShift(device, device.actor, 0);
  sellProduct(device, product);
  return receipt;
}

test('blank text lists the latest sales up to the limit', () => {
  sellInTwoShifts();
  sellProduct(device, addProduct(device));
  expect(listNumbers(' ', 2)).toEqual(['TEST-000003', 'TEST-000002']);
});

test.each(['TEST-000001', 'test-1', '1', '٠٠١', ' \u200fTEST 01 '])('%j finds the first invoice', text => {
  sellInTwoShifts();
  expect(listNumbers(text)).toEqual(['TEST-000001']);
});

test.each(['9', 'OTHER-1', "%' or 1=1", 'https://example.com', 'AAAA', 'A/8='])('%j finds nothing', text => {
  sellInTwoShifts();
  expect(listNumbers(text)).toEqual([]);
});

test('a QR code tells apart equal sales of the same second', () => {
  device.platform.clock = { getTime: () => Date.parse('2027-01-08T10:00:00.750Z') };
  expect(listNumbers(sellInTwoShifts().document.qrPayload)).toEqual(['TEST-000001']);
});

test('a cashier lists and searches only their open shift', async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  sellInTwoShifts();
  expect(listNumbers('')).toEqual(['TEST-000002']);
  expect(listNumbers('1')).toEqual([]);
});

test('a cashier opens an earlier receipt by its QR code', async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  expect(listNumbers(sellInTwoShifts().document.qrPayload)).toEqual(['TEST-000001']);
});

test('only the voided invoice is marked as voided', () => {
  voidSale(device, sellInTwoShifts().sale.id);
  expect(listEntries('').map(entry => entry.refundState)).toEqual([null, null, 'voided']);
});

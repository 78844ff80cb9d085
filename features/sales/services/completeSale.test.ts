import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { parseQrTags } from '@/tests/helpers/qrCode';
import { addProduct, payCartInCash, sellProduct } from '@/tests/helpers/selling';

import { findActiveCart } from '../repositories/cartRepository';
import { addToCart } from './cartEditing';
import { completeSale } from './completeSale';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test('1.250 kg at 8.50 totals 10.63 with VAT of 1.39', () => {
  expect(sellProduct(device, addProduct(device), 1250).sale).toMatchObject({ subtotal: 9_24, vat: 1_39, total: 10_63 });
});

test('a completed sale clears the cart', () => {
  sellProduct(device, addProduct(device));
  expect(findActiveCart(device.database)).toBeUndefined();
});

test('a sale subtracts its quantity from stock', () => {
  const product = addProduct(device);
  sellProduct(device, product, 1238);
  expect(getStockLevel(device.database, product.id).quantity).toBe(-1238);
});

test('each document embeds the hash of the previous one', () => {
  const product = addProduct(device);
  const first = sellProduct(device, product).document;
  expect(sellProduct(device, product).document.xml).toContain(`>${first.invoiceHash}<`);
});

test('the QR code carries Saudi time, whose date can differ from UTC', () => {
  device.platform.clock = { getTime: () => Date.parse('2026-02-17T22:30:00Z') };
  expect(parseQrTags(sellProduct(device, addProduct(device)).document.qrPayload)[3]).toBe('2026-02-18T01:30:00');
});

test('confirming one cart twice advances the counters once', () => {
  const { id, cashierId, payments } = sellProduct(device, addProduct(device)).sale;
  completeSale(device, { cartId: id, cashierId, payments });
  expect(getChain(device.database)).toMatchObject({ lastIcv: 1, lastInvoiceSerial: 1 });
});

test('cash that does not cover the total is refused', () => {
  addToCart(device, addProduct(device), 1250);
  expect(() => payCartInCash(device, 10_00)).toThrow('do not settle');
});

test('a sale requires an open shift', async () => {
  device = await createOfflineDevice({ hasOpenShift: false });
  expect(() => sellProduct(device, addProduct(device))).toThrow('no open shift');
});

test("a cashier cannot sell in another member's shift", async () => {
  const cashierDevice = { ...device, actor: await addOfflineMember(device, 'cashier') };
  expect(() => sellProduct(cashierDevice, addProduct(device))).toThrow('does not belong');
});

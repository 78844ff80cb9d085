import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { stores } from '@/shared/database/schema/stores';
import { addProduct, payCartBySplit, sellProduct, voidSale } from '@/tests/helpers/selling';

import { updatePrinterSettings } from '../repositories/printerSettingsRepository';
import { addToCart, setCartDiscount } from './cartEditing';
import { buildPrintablePage } from './printing';
import type { Receipt } from './receipt';
import { buildReceiptPrintout } from './receiptPrintout';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function buildPage({ sale }: Receipt) {
  return buildPrintablePage(device, buildReceiptPrintout(device.database, sale.id));
}

async function buildBody(receipt: Receipt) {
  return (await buildPage(receipt)).html.split('<body>')[1]!.replace(/<svg.*<\/svg>/, '');
}

async function listMissingTexts(receipt: Receipt, expectedTexts: string[]) {
  const text = (await buildBody(receipt)).replace(/(<[^>]+>|\s)+/g, ' ');
  return expectedTexts.filter(expected => !text.includes(expected));
}

test('an invoice prints every required field and the footer', async () => {
  device.platform.clock = { getTime: () => Date.parse('2027-01-08T14:42:00Z') };
  device.database.update(stores).set({ receiptFooter: 'شكرًا لزيارتكم' }).run();
  addToCart(device, addProduct(device), 1250, 13);
  setCartDiscount(device, 50);
  const missingTexts = await listMissingTexts(payCartBySplit(device, 4_00, 'A123'), [
    'فاتورة ضريبية مبسطة Simplified Tax Invoice',
    'مؤسسة الحصاد للخضار Al Hasad Produce Est.',
    '2322 شارع العليا العام، العليا، الرياض 12611، السعودية',
    'VAT no. 399999999900003',
    'CR no. 1010010000',
    'Invoice no. TEST-000001',
    '2027-01-08 17:42',
    'شامل ضريبة القيمة المضافة',
    'طماطم Tomatoes 10.50',
    '1.250 kg × 8.50',
    'الضريبة VAT 15% خصم Discount 0.13',
    '−0.50',
    'Subtotal 8.70',
    'VAT 15% 1.30',
    'Total with VAT 10.00',
    'Due (SAR) 10.00',
    'Cash 6.00',
    'Card 4.00 المرجع Ref. A123',
    'شكرًا لزيارتكم',
  ]);
  expect(missingTexts).toEqual([]);
});

test('a credit note prints its invoice number and reason', async () => {
  const note = voidSale(device, sellProduct(device, addProduct(device)).sale.id);
  const expectedTexts = ['إشعار دائن Credit Note', 'Original invoice TEST-000001', 'Reason Poor quality'];
  expect(await listMissingTexts(note, expectedTexts)).toEqual([]);
});

test('a reprint keeps the seller name that was signed', async () => {
  const receipt = sellProduct(device, addProduct(device));
  device.database.update(stores).set({ legalNameEn: 'Renamed' }).run();
  expect(await buildBody(receipt)).toContain('Al Hasad Produce Est.');
});

test('markup in user text is printed as text', async () => {
  const markup = '<img src=x>';
  device.database.update(stores).set({ legalNameEn: markup, receiptFooter: markup }).run();
  addToCart(device, addProduct(device, { nameEn: markup }), 1000);
  const body = await buildBody(payCartBySplit(device, 1_00, markup));
  expect(body.match(/&lt;img src=x&gt;/g)).toHaveLength(4);
  expect(body).not.toContain(markup);
});

test.each([
  ['58mm', 164],
  ['80mm', 227],
  ['a4', 595],
] as const)('a page of size %s is %i points wide', async (paperSize, expectedWidth) => {
  updatePrinterSettings(device.database, { paperSize });
  expect((await buildPage(sellProduct(device, addProduct(device)))).widthPoints).toBe(expectedWidth);
});

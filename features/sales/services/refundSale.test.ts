import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import type { Halalas } from '@/shared/utils/money';
import {
  addProduct,
  buildReturnRequest,
  payCartBySplit,
  payCartInCash,
  returnItems,
  sellProduct,
  voidSale,
} from '@/tests/helpers/selling';

import { addToCart, setCartDiscount } from './cartEditing';
import { closeShift } from './closeShift';
import { refundSale } from './refundSale';
import { buildInvoiceContent } from './saleInvoiceContent';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function addUnits(...prices: Halalas[]) {
  for (const price of prices) addToCart(device, addProduct(device, { sellMode: 'unit', price }), 1000);
}

test('returning the second of lines 10.63 and 6.00 credits 6.00 with VAT of 0.78', () => {
  addUnits(10_63, 6_00);
  const { sale } = returnItems(device, payCartInCash(device).sale.id, [0, 1000]);
  expect(sale).toMatchObject({ type: 'credit_note', total: 6_00, vat: 78 });
});

test('a returned line cannot be returned again', () => {
  addUnits(10_63, 6_00);
  const saleId = payCartInCash(device).sale.id;
  returnItems(device, saleId, [0, 1000]);
  expect(() => returnItems(device, saleId, [0, 1000])).toThrow('from 0 to 0');
});

test('a line of 20.00 in a cart of 50.00 with a discount of 5.00 refunds 18.00', () => {
  addUnits(30_00, 20_00);
  setCartDiscount(device, 5_00);
  expect(returnItems(device, payCartInCash(device).sale.id, [0, 1000]).sale.total).toBe(18_00);
});

test('two halves of 0.700 kg sold for 5.95 refund 2.98 and 2.97', () => {
  const saleId = sellProduct(device, addProduct(device), 700).sale.id;
  expect([350, 350].map(grams => returnItems(device, saleId, [grams]).sale.total)).toEqual([2_98, 2_97]);
});

test.each([500, 2000, -1000])('returning %i thousandths of one unit is refused', quantity => {
  addUnits(6_00);
  expect(() => returnItems(device, payCartInCash(device).sale.id, [quantity])).toThrow('not a multiple of 1000');
});

test('a return of nothing is refused', () => {
  expect(() => returnItems(device, sellProduct(device, addProduct(device)).sale.id, [0])).toThrow('is 0');
});

test('a void copies every amount and payment of the invoice', () => {
  addToCart(device, addProduct(device), 735, 50);
  addUnits(7_50, 3_33);
  setCartDiscount(device, 2_00);
  const { id, subtotal, vat, total, discount, lines, payments } = payCartBySplit(device, 5_00).sale;
  expect(voidSale(device, id).sale).toMatchObject({
    isVoid: true,
    subtotal,
    vat,
    total,
    discount,
    lines: lines.map(line => ({ quantity: line.quantity, discount: line.discount, total: line.total })),
    payments: payments.map(({ method, amount }) => ({ method, amount })),
  });
});

test('a partly returned sale cannot be voided', () => {
  const saleId = sellProduct(device, addProduct(device)).sale.id;
  returnItems(device, saleId, [1]);
  expect(() => voidSale(device, saleId)).toThrow('already has a credit note');
});

test('a credit note cannot be voided', () => {
  const note = voidSale(device, sellProduct(device, addProduct(device)).sale.id).sale;
  expect(() => voidSale(device, note.id)).toThrow('is a credit note');
});

test('a credit note continues the chain and names its invoice and reason', () => {
  const invoice = sellProduct(device, addProduct(device));
  const { sale, document } = voidSale(device, invoice.sale.id);
  expect(document.xml).toContain(`>${invoice.document.invoiceHash}<`);
  expect(buildInvoiceContent(device.database, sale.id).correction).toEqual({
    originalInvoiceNumber: 'TEST-000001',
    reason: 'Poor quality',
  });
});

test('a repeated request signs one credit note', () => {
  const request = buildReturnRequest(sellProduct(device, addProduct(device)).sale.id, [100]);
  refundSale(device, device.actor, request);
  refundSale(device, device.actor, request);
  expect(getChain(device.database).lastIcv).toBe(2);
});

test.each([
  { wasteReason: null, expectedQuantity: -750 },
  { wasteReason: 'spoiled' as const, expectedQuantity: -1250 },
])(
  'a return with wasteReason=$wasteReason leaves a stock of $expectedQuantity',
  ({ wasteReason, expectedQuantity }) => {
    const product = addProduct(device);
    refundSale(device, device.actor, {
      ...buildReturnRequest(sellProduct(device, product).sale.id, [500]),
      wasteReason,
    });
    expect(getStockLevel(device.database, product.id).quantity).toBe(expectedQuantity);
  }
);

test('a cashier refunds only with the approval of a manager', async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  const saleId = sellProduct(device, addProduct(device)).sale.id;
  const approvedBy = (await addOfflineMember(device, 'manager')).actorId;
  expect(() => voidSale(device, saleId)).toThrow('no approval');
  expect(voidSale({ ...device, actor: { ...device.actor, approvedBy } }, saleId).sale.total).toBe(10_63);
});

test('a refund requires an open shift', () => {
  const saleId = sellProduct(device, addProduct(device)).sale.id;
  closeShift(device, device.actor, 0);
  expect(() => voidSale(device, saleId)).toThrow('no open shift');
});

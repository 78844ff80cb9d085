import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addLineQuantity } from '@/features/sales/services/cartEditing';
import { addProduct, payCartInCash } from '@/tests/helpers/selling';

import { resolveScan } from './resolveScan';
import type { LabelLayout } from './scaleLabel';

const PRICE_LAYOUTS: LabelLayout[] = [{ prefix: '20', value_type: 'price', plu_length: 5, value_length: 5 }];

let device: ActiveDevice;

const resolveCode = (code: string, layouts: LabelLayout[] = []) => resolveScan(device.database, code, layouts);

beforeEach(async () => {
  device = await createOfflineDevice();
});

test.each([
  '2000123012504',
  '2000123012506',
  '٢٠٠٠١٢٣٠١٢٥٠٤',
  '۲۰۰۰۱۲۳۰۱۲۵۰۴',
  '\u200f2000123012504\r\n',
  ']E02000123012504',
])('%j is 1.250 kg of PLU 00123', code => {
  const { id } = addProduct(device, { plu: '00123' });
  expect(resolveCode(code)).toMatchObject({ product: { id }, labelQuantity: { quantity: 1250 } });
});

test('a PLU saved as 123 matches 00123', () => {
  const { id } = addProduct(device, { plu: '123' });
  expect(resolveCode('2000123012504').product.id).toBe(id);
});

test("a product's barcode takes precedence over a label with a known PLU", () => {
  addProduct(device, { plu: '62003' });
  const { id } = addProduct(device, { sellMode: 'unit', barcode: '2362003905002' });
  const { product, labelQuantity } = resolveCode('2362003905002');
  expect([product.id, labelQuantity]).toEqual([id, undefined]);
});

test.each([
  ['748485200019', '0748485200019'],
  ['0748485200019', '748485200019'],
])('barcode %s is found by %s', (barcode, code) => {
  const { id } = addProduct(device, { sellMode: 'unit', barcode });
  expect(resolveCode(code).product.id).toBe(id);
});

test.each([8_50, 65_00])('price label 2000123010632 sells for 10.63 at %i halalas per kg', price => {
  addProduct(device, { plu: '00123', price });
  const { product, labelQuantity } = resolveCode('2000123010632', PRICE_LAYOUTS);
  addLineQuantity(device, product, labelQuantity!);
  expect(payCartInCash(device).sale.total).toBe(10_63);
});

test('a price label of a unit product gives the units that it pays for', () => {
  addProduct(device, { plu: '00123', sellMode: 'unit', price: 1_50 });
  expect(resolveCode('2000123004500', PRICE_LAYOUTS).labelQuantity).toEqual({ quantity: 3000 });
});

test.each([
  ['weight', []],
  ['price', PRICE_LAYOUTS],
])('a %s label that is not a count of units is refused for a unit product', (_name, layouts) => {
  addProduct(device, { plu: '00123', sellMode: 'unit', price: 1_50 });
  expect(() => resolveCode('2000123020000', layouts)).toThrow('not a whole number of units');
});

test.each(['2000999012504', '6281000000001'])('unknown code %s is not found', code => {
  addProduct(device, { plu: '00123' });
  expect(() => resolveCode(code)).toThrow('No product matches');
});

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { findProductByBarcode, findProductByPlu } from './productLookup';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test.each(['00123', '123', '١٢٣'])('a PLU saved as 123 matches %s', plu => {
  const product = addProduct(device, { plu: '123' });
  expect(findProductByPlu(device.database, plu)).toEqual(product);
});

test.each([
  ['748485200019', '0748485200019'],
  ['0748485200019', '748485200019'],
  ['748485200019', '00748485200019'],
  ['2362003905002', '2362003905002'],
  ['DATES-1KG', 'DATES-1KG'],
])('a barcode saved as %s matches %s', (barcode, scannedCode) => {
  const product = addProduct(device, { barcode });
  expect(findProductByBarcode(device.database, scannedCode)).toEqual(product);
});

test('leading zeros are significant in a barcode that is not a GTIN', () => {
  addProduct(device, { barcode: '0042' });
  expect(findProductByBarcode(device.database, '42')).toBeUndefined();
});

test('an archived product is not found', () => {
  addProduct(device, { plu: '123', isArchived: true });
  expect(findProductByPlu(device.database, '123')).toBeUndefined();
});

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { resolveSearchText } from './searchSubmission';

let device: ActiveDevice;

beforeAll(async () => {
  device = await createOfflineDevice();
  addProduct(device, { plu: '00123' });
  addProduct(device, { nameAr: 'معجون', nameEn: 'Tomato paste', sellMode: 'unit', barcode: '6281000000001' });
});

test.each([
  ['123', 'Tomatoes'],
  ['2000123012504', 'Tomatoes'],
  ['6281000000001', 'Tomato paste'],
  ['tom6281000000001', 'Tomato paste'],
  ['paste', 'Tomato paste'],
])('%s selects %s', (text, expectedName) => {
  expect(resolveSearchText(device.database, text)?.product.nameEn).toBe(expectedName);
});

test.each(['tomato', 'mango', ' '])('%j selects nothing', text => {
  expect(resolveSearchText(device.database, text)).toBeUndefined();
});

test('a truncated barcode is not found, although one product starts with it', () => {
  expect(() => resolveSearchText(device.database, '628100000')).toThrow('No product matches');
});

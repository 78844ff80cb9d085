import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { DuplicateCodeError } from './duplicateCodes';
import { updateProduct } from './saveProduct';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test.each([
  [{ barcode: '748485200019' }, { barcode: '0748485200019' }],
  [{ plu: '00123' }, { plu: '123' }],
])('a product with %j blocks another with %j', (existingCode, newCode) => {
  addProduct(device, existingCode);
  expect(() => addProduct(device, newCode)).toThrow(DuplicateCodeError);
});

test('a product can be saved with another spelling of its own code', () => {
  const { id } = addProduct(device, { plu: '00123' });
  expect(updateProduct(device, device.actor, id, { plu: '123' }).plu).toBe('00123');
});

test('a product whose code was reused while it was archived cannot be restored', () => {
  const { id } = addProduct(device, { plu: '123', isArchived: true });
  addProduct(device, { plu: '123' });
  expect(() => updateProduct(device, device.actor, id, { isArchived: false })).toThrow(DuplicateCodeError);
});

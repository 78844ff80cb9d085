import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { getBranch } from '@/features/stores/repositories/storeRepository';
import { RuleError } from '@/shared/utils/errors';
import { addProduct } from '@/tests/helpers/selling';
import { addOfflineBranch, createIncreasingClock, pullLevels } from '@/tests/helpers/stock';

import { MAX_RECORD_LINES } from './stockEntry';
import { sendTransfer } from './transfers';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

function sendLines(destinationBranchId: string, lineCount = 1) {
  const lines = Array.from({ length: lineCount }, () => ({ productId: product.id, quantity: 1000 }));
  sendTransfer(device, device.actor, { destinationBranchId, lines });
}

test("a transfer to the device's own branch is refused", () => {
  expect(() => sendLines(getBranch(device.database).id)).toThrow('is not another active branch');
});

test('a transfer to an inactive branch is refused', () => {
  expect(() => sendLines(addOfflineBranch(device, 'Closed', false))).toThrow('is not another active branch');
});

test.each([0, MAX_RECORD_LINES + 1])('a transfer of %d lines is refused', lineCount => {
  expect(() => sendLines(addOfflineBranch(device), lineCount)).toThrow(RuleError);
});

import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { listPendingPayloads } from '@/shared/database/outbox';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';
import { addOfflineBranch, createIncreasingClock, pullLevels } from '@/tests/helpers/stock';
import { openStockTab } from '@/tests/helpers/stockScreens';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

async function enterLine() {
  await openStockTab(device, 'Transfer', /^Tomatoes, In stock/);
  await pressKeys('20');
  await pressControl('Save, SAR 60.00');
}

test('a transfer goes to the chosen branch and lowers the stock', async () => {
  addOfflineBranch(device, 'Malaz');
  const branchId = addOfflineBranch(device, 'Rawdah');
  await enterLine();
  await pressControl('Review transfer, 1 item');
  await pressControl('Rawdah');
  await pressControl('Send, SAR 60.00');
  expect(await screen.findByLabelText(/^Tomatoes, Cost 3\.00, .30\.000/)).toBeOnTheScreen();
  expect(listPendingPayloads(device.database, 'transfer')).toMatchObject([{ destination_branch_id: branchId }]);
});

test('leaving with unsent lines asks first', async () => {
  addOfflineBranch(device);
  await enterLine();
  await pressControl('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a store with one branch is told how to add another', async () => {
  await openStockTab(device, 'Transfer');
  expect(await screen.findByText('There is no other branch')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { listPendingPayloads } from '@/shared/database/outbox';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';
import { createIncreasingClock, pullLevels } from '@/tests/helpers/stock';
import { openStockTab } from '@/tests/helpers/stockScreens';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

async function enterWaste(quantity: string) {
  await openStockTab(device, 'Waste', /^Tomatoes, طماطم/);
  await pressKeys(quantity);
}

test('waste is recorded with its reason, showing its cost', async () => {
  await enterWaste('2');
  await pressControl('Damaged');
  await pressControl('Record, SAR 6.00');
  expect(await screen.findByLabelText(/^Tomatoes, .*48\.000/)).toBeOnTheScreen();
  expect(listPendingPayloads(device.database, 'waste')).toMatchObject([{ quantity: '2.000', reason: 'damaged' }]);
});

test('Undo restores the stock', async () => {
  await enterWaste('20');
  await pressControl('Record, SAR 60.00');
  await pressControl('Undo');
  expect(await screen.findByLabelText(/^Tomatoes, .*50\.000/)).toBeOnTheScreen();
});

test('a quantity above the stock shows a warning', async () => {
  await enterWaste('51');
  expect(screen.getByText('Above stock')).toBeOnTheScreen();
});

test('a quantity of zero cannot be recorded', async () => {
  await enterWaste('0');
  expect(screen.getByLabelText('Record, SAR 0.00')).toBeDisabled();
});

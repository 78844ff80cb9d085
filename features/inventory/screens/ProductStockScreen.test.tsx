import { screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { createIncreasingClock, pullLevels } from '@/tests/helpers/stock';
import { openStockTab } from '@/tests/helpers/stockScreens';

import { recordWaste } from '../services/waste';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

test("offline, the history shows this device's moves and says so", async () => {
  sellProduct(device, product, 1250);
  await openStockTab(device, /^Tomatoes, Cost/);
  expect(await screen.findByText(/this device's movements only/)).toBeOnTheScreen();
  expect(screen.getByText(/−1\.250. kg/)).toBeOnTheScreen();
});

test("online, the history shows another device's moves page by page", async () => {
  const firstDevice = await createOnlineDevice();
  const entry = { productId: addProduct(firstDevice).id, quantity: 1000, reason: 'expired' as const };
  for (let index = 0; index < 51; index++) recordWaste(firstDevice, firstDevice.actor, entry);
  await runSyncCycle(firstDevice);
  await openStockTab(await createOnlineDevice({ contact: firstDevice.contact }), /^Tomatoes, Negative/);
  expect(await screen.findAllByText('Waste · Expired')).not.toHaveLength(0);
  await pressControl('Show older');
  await waitFor(() => expect(screen.queryAllByLabelText('Show older').length).toBe(0));
});

test('counting one product sets its level', async () => {
  await openStockTab(device, /^Tomatoes, Cost/, 'Count now');
  await pressKeys('48');
  await pressControl(/^Submit count, SAR .*−6\.00/);
  expect(await screen.findByLabelText(/^In stock: .48\.000. kg$/)).toBeOnTheScreen();
});

test('raising the reorder level above the stock flags the product', async () => {
  await openStockTab(device, /^Tomatoes, Cost/, /^Reorder level/);
  await pressKeys('60');
  await pressControl('Save');
  expect(await screen.findByText(/^Low · reorder at .60\.000/)).toBeOnTheScreen();
});

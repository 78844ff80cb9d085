import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { createCategory } from '@/features/catalog/services/categories';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';
import { createIncreasingClock, pullLevels } from '@/tests/helpers/stock';
import { openStockTab } from '@/tests/helpers/stockScreens';

import { findCountDraft } from '../repositories/countRepository';
import { countProduct, saveCountLine, startCount } from '../services/counts';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { clock: createIncreasingClock() } });
  product = addProduct(device);
  pullLevels(device, [{ product_id: product.id, quantity: '50.000' }]);
});

async function countTomatoes(quantity: string) {
  await openStockTab(device, 'Count', 'Start count', /^Tomatoes, In stock/);
  await pressKeys(quantity);
}

async function resumeDraft(...labels: (string | RegExp)[]) {
  startCount(device, null);
  saveCountLine(device, { productId: product.id, quantity: 40_000 });
  await openStockTab(device, 'Continue your unfinished count', ...labels);
}

test('the review shows the variance in quantity and riyals', async () => {
  await countTomatoes('47.5');
  await pressControl('Save');
  await pressControl('Review count, 1 of 1');
  expect(await screen.findByLabelText(/^Difference: SAR .*−7\.50/)).toBeOnTheScreen();
  expect(screen.getByText(/−2\.500. kg/)).toBeOnTheScreen();
});

test('Next item saves the line and opens the next uncounted product', async () => {
  addProduct(device, { nameAr: 'نعناع', nameEn: 'Mint', sellMode: 'unit' });
  await countTomatoes('47');
  await pressControl('Next item');
  expect(await screen.findByLabelText('Pieces: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Review count, 1 of 2')).toBeOnTheScreen();
});

test('a category count lists only that category', async () => {
  const categoryId = createCategory(device, device.actor, { nameAr: 'ورقيات', nameEn: 'Greens' }).id;
  addProduct(device, { nameAr: 'نعناع', nameEn: 'Mint', categoryId });
  await openStockTab(device, 'Count', 'Greens', 'Start count');
  expect(await screen.findByLabelText(/^Mint, In stock/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Tomatoes, In stock/)).toBeNull();
});

test('a resumed count can be submitted', async () => {
  await resumeDraft('Review count, 1 of 1', 'Submit count');
  expect(await screen.findByLabelText(/^Tomatoes, Cost 3\.00, .40\.000/)).toBeOnTheScreen();
});

test('a second quantity can be added to a counted line', async () => {
  await resumeDraft(/^Tomatoes, In stock/);
  await pressKeys('6');
  await pressControl('Add to it');
  expect(await screen.findByLabelText(/^Tomatoes, .*46\.000. kg$/)).toBeOnTheScreen();
});

test('a line can be removed', async () => {
  await resumeDraft(/^Tomatoes, In stock/, 'Remove from the count');
  expect(await screen.findByLabelText('Review count, 0 of 1')).toBeDisabled();
});

test('a confirmed discard leaves the stock unchanged', async () => {
  await resumeDraft('Discard count');
  await screen.findByText('Discard this count?');
  await pressControl('Discard count');
  expect(await screen.findByLabelText(/^Tomatoes, Cost 3\.00, .50\.000/)).toBeOnTheScreen();
  expect(findCountDraft(device.database)).toBeUndefined();
});

test('a synced count opens from the history with its variance', async () => {
  const onlineDevice = await createOnlineDevice();
  countProduct(onlineDevice, onlineDevice.actor, { productId: addProduct(onlineDevice).id, quantity: 7000 });
  await runSyncCycle(onlineDevice);
  await openStockTab(onlineDevice, 'Count', /^Count · 1 item/);
  expect(await screen.findByText(/\+7\.000. kg/)).toBeOnTheScreen();
});

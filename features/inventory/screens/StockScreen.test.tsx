import { act, screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { pullLevels } from '@/tests/helpers/stock';
import { openStockTab } from '@/tests/helpers/stockScreens';

let device: ActiveDevice;
let tomatoes: Product;
let mint: Product;

beforeEach(async () => {
  device = await createOfflineDevice();
  tomatoes = addProduct(device, { reorderLevel: 4000 });
  mint = addProduct(device, { nameAr: 'نعناع', nameEn: 'Mint', sellMode: 'unit' });
  pullLevels(device, [{ product_id: tomatoes.id, quantity: '5.000' }]);
});

test('the list shows each level with its cost, and the value of the stock', async () => {
  await openStockTab(device);
  expect(await screen.findByLabelText(/^Tomatoes, Cost 3\.00, .5\.000. kg$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value at cost: SAR 15.00')).toBeOnTheScreen();
});

test('a sale that crosses the reorder level shows an alert and a badge', async () => {
  await openStockTab(device);
  await act(() => sellProduct(device, tomatoes, 1500));
  expect(await screen.findByText('Running low: Tomatoes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stock, 1 low')).toBeOnTheScreen();
});

test('an alert waits until the user is back on the tabs', async () => {
  await openStockTab(device, 'Waste');
  await act(() => sellProduct(device, tomatoes, 1500));
  expect(screen.queryByText('Running low: Tomatoes')).toBeNull();
  await pressControl('Back');
  expect(await screen.findByText('Running low: Tomatoes')).toBeOnTheScreen();
});

test('the Low filter leaves out a product that has never been stocked', async () => {
  sellProduct(device, tomatoes, 1500);
  await openStockTab(device, 'Low (1)');
  expect(screen.getByLabelText(/^Tomatoes, Low/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Mint, /)).toBeNull();
});

test('the Negative filter lists only oversold products', async () => {
  sellProduct(device, tomatoes, 1500);
  sellProduct(device, mint, 2000);
  await openStockTab(device, 'Negative (1)');
  expect(screen.getByLabelText(/^Mint, Negative.*−2. pc$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Tomatoes, /)).toBeNull();
});

test('a cashier has no Stock tab', async () => {
  await renderApp(await createOfflineDevice({ role: 'cashier' }));
  await screen.findByLabelText('More');
  expect(screen.queryByLabelText(/^Stock/)).toBeNull();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { saveBranch } from '@/features/stores/repositories/storeRepository';
import { DAY_MS } from '@/shared/utils/dates';
import { fillField, pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

import { listActivePrices } from '../repositories/priceRepository';
import { type Product, upsertProducts } from '../repositories/productRepository';
import { changePrices } from '../services/changePrices';

let device: ActiveDevice;
let tomatoes: Product;

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'manager' });
  tomatoes = addProduct(device, { price: 6_00, plu: '123' });
});

async function openProductsTab(): Promise<void> {
  await renderApp(device);
  await pressControl('Products');
}

function markDownTomatoes(): void {
  changePrices(device, device.actor, [{ productId: tomatoes.id, newPrice: 3_00 }], 'branch_today');
}

test('search narrows the list', async () => {
  addProduct(device, { nameAr: 'خيار', nameEn: 'Cucumbers' });
  await openProductsTab();
  await fillField('Search by name or code', 'الخيار');
  await waitFor(() => expect(screen.queryByLabelText(/^Price of Tomatoes/)).not.toBeOnTheScreen());
  expect(screen.getByLabelText(/^Price of Cucumbers/)).toBeOnTheScreen();
});

test('an inline price edit shows in the list and in the history', async () => {
  await openProductsTab();
  await pressControl('Price of Tomatoes: 6.00');
  await pressKeys('7.5');
  await pressControl('Save price');
  await pressControl('Price of Tomatoes: 7.50');
  await pressControl('Price history');
  expect(await screen.findByLabelText('From 6.00 to 7.50')).toBeOnTheScreen();
});

test('a zero price cannot be saved', async () => {
  await openProductsTab();
  await pressControl('Price of Tomatoes: 6.00');
  await pressKeys('0');
  expect(screen.getByLabelText('Save price')).toBeDisabled();
});

test('a store with two branches can set a price for this branch only', async () => {
  saveBranch(device.database, { ...SAMPLE_SETUP.branch, id: 'other', is_active: true });
  await openProductsTab();
  await pressControl('Price of Tomatoes: 6.00');
  await pressControl('This branch');
  await pressKeys('5');
  await pressControl('Save price');
  await screen.findByLabelText('Price of Tomatoes: 5.00');
  expect(listActivePrices(device.database, tomatoes.id)).toEqual([
    { scope: 'branch', price: 5_00 },
    { scope: 'store', price: 6_00 },
  ]);
});

test('a price for today can be ended early', async () => {
  markDownTomatoes();
  await openProductsTab();
  await pressControl('Price of Tomatoes: 3.00');
  await pressControl('Back to 6.00');
  expect(await screen.findByLabelText('Price of Tomatoes: 6.00')).toBeOnTheScreen();
});

test('an open list drops a price for today when the phone wakes on the next day', async () => {
  const addForegroundListener = jest.spyOn(device.platform.app, 'addForegroundListener');
  markDownTomatoes();
  await openProductsTab();
  await screen.findByLabelText('Price of Tomatoes: 3.00');
  device.platform.clock = { getTime: () => Date.now() + DAY_MS };
  await act(() => addForegroundListener.mock.calls.forEach(([listener]) => listener()));
  expect(await screen.findByLabelText('Price of Tomatoes: 6.00')).toBeOnTheScreen();
});

test('a duplicate PLU that arrived by sync is announced until it is changed', async () => {
  upsertProducts(device.database, [{ ...addProduct(device, { nameEn: 'Cucumbers' }), plu: tomatoes.plu }]);
  await openProductsTab();
  await pressControl('Some products share a barcode or scale number');
  await pressControl('Cucumbers, 8.50');
  await fillField('Scale number (PLU)', '124');
  await pressControl('Save');
  expect(await screen.findByText('Every code is unique now')).toBeOnTheScreen();
});

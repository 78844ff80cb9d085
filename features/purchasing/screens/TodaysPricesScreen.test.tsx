import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { listActivePrices } from '@/features/catalog/repositories/priceRepository';
import { listActiveProducts, type Product } from '@/features/catalog/repositories/productRepository';
import { DAY_MS } from '@/shared/utils/dates';
import { buyProduct } from '@/tests/helpers/purchasing';
import { pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

let device: ActiveDevice;
let potatoes: Product;

beforeEach(async () => {
  device = await createOfflineDevice();
  potatoes = addProduct(device, { nameAr: 'بطاطس', nameEn: 'Potatoes', price: 4_25 });
  addProduct(device, { price: 7_50 });
});

async function openTodaysPrices() {
  await renderApp(device);
  await pressControl('Products');
  await pressControl("Today's prices");
}

async function savePrices(label = 'Save 1 price') {
  await pressControl(label);
  await screen.findByText('Prices saved');
}

function listPrices() {
  return listActiveProducts(device.database).map(product => product.price);
}

test('digits then Next reprice consecutive items', async () => {
  await openTodaysPrices();
  await pressKeys('5');
  await pressControl('Next item');
  await pressKeys('8.5');
  await savePrices('Save 2 prices');
  expect(listPrices()).toEqual([5_00, 8_50]);
});

test('a price of zero changes nothing', async () => {
  await openTodaysPrices();
  await pressKeys('0');
  await pressControl('Next item');
  await pressKeys('8');
  await savePrices();
  expect(listPrices()).toEqual([4_25, 8_00]);
});

test('the below-cost warning becomes a margin as a higher price is typed', async () => {
  buyProduct(device, potatoes, { price: 3_90 });
  await openTodaysPrices();
  expect(await screen.findByText('Cost 3.90 · below cost')).toBeOnTheScreen();
  await pressKeys('6');
  expect(screen.getByText(/^Cost 3\.90 · margin .25%/)).toBeOnTheScreen();
});

test('the suggestion sets the price that keeps the previous margin', async () => {
  buyProduct(device, potatoes, { price: 2_77 }, { originalReceivedAt: Date.now() - DAY_MS });
  buyProduct(device, potatoes, { price: 5_03 });
  await openTodaysPrices();
  await pressControl(/^6\.00 keeps your .25%. margin$/);
  await savePrices();
  expect(listPrices()).toEqual([6_00, 7_50]);
});

test('a typed price survives a change of filter', async () => {
  await openTodaysPrices();
  await pressKeys('5');
  await pressControl('Low margin');
  await savePrices();
  expect(listPrices()).toEqual([5_00, 7_50]);
});

test('a price for today only leaves the regular price', async () => {
  await openTodaysPrices();
  await pressControl(/^Applies to: /);
  await pressControl('Today only');
  await pressKeys('3');
  await savePrices();
  expect(listActivePrices(device.database, potatoes.id)).toEqual([
    { scope: 'branch_today', price: 3_00 },
    { scope: 'store', price: 4_25 },
  ]);
});

test('a price without its decimal point is not saved unless confirmed', async () => {
  await openTodaysPrices();
  await pressKeys('450');
  await pressControl('Save 1 price');
  expect(await screen.findByText('From 4.25 to 450.00: Potatoes')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(listPrices()).toEqual([4_25, 7_50]);
});

test('leaving with unsaved prices asks first', async () => {
  await openTodaysPrices();
  await pressKeys('5');
  await pressControl('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

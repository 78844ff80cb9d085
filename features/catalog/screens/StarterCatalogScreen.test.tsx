import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';

import { listQuickKeys } from '../repositories/productRepository';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
  await renderApp(device);
  await pressControl('Products');
  await pressControl('Choose from the ready list');
  await pressControl('Tomatoes');
  await pressControl('Vine tomatoes');
  await pressControl('Type the prices, 2 products');
  await pressKeys('8.5');
});

test('ticked items become quick keys with the typed prices', async () => {
  await pressControl('Next item');
  await pressKeys('12');
  await pressControl('Add 2 items');
  await screen.findByText('2 products are ready to sell');
  expect(listQuickKeys(device.database)).toMatchObject([
    { nameEn: 'Tomatoes', price: 8_50, imageKey: 'tomato' },
    { nameEn: 'Vine tomatoes', price: 12_00, imageKey: 'vine-tomato' },
  ]);
});

test('an item without a price is left out only after a question', async () => {
  await pressControl('Add 1 item');
  await pressControl('Add only those with a price');
  await screen.findByText('1 product is ready to sell');
  expect(listQuickKeys(device.database)).toMatchObject([{ nameEn: 'Tomatoes' }]);
});

test('typed prices survive a change of the selection', async () => {
  await pressControl('Edit list');
  await pressControl('Vine tomatoes');
  await pressControl('Type the prices, 1 product');
  expect(await screen.findByLabelText('Price of Tomatoes: 8.5')).toBeOnTheScreen();
});

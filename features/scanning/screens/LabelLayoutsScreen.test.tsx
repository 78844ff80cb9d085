import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { findActiveCart } from '@/features/sales/repositories/cartRepository';
import { scanCode } from '@/tests/helpers/scanners';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

let device: ActiveDevice;

async function setPriceLayout() {
  await pressControl(/^Prefix 20, /);
  await pressControl('Price');
  await pressControl('Done');
}

beforeEach(async () => {
  device = await createOfflineDevice();
  addProduct(device, { plu: '00123', barcode: '2362003905002' });
  await renderApp(device);
  await pressControl('More');
  await pressControl(/^Scale labels/);
});

test('a test scan shows the weight and adds nothing to the cart', async () => {
  await scanCode('2000123012504');
  expect(screen.getByLabelText('Quantity: 1.250 kg')).toBeOnTheScreen();
  expect(findActiveCart(device.database)).toBeUndefined();
});

test('a test scan uses a layout that is not saved yet', async () => {
  await fillField('Label number', '2000123010632');
  await setPriceLayout();
  expect(screen.getByLabelText('Total: 10.63')).toBeOnTheScreen();
});

test('a label with an unknown PLU shows the digits that were read', async () => {
  await scanCode('2000999012504');
  expect(screen.getByLabelText('PLU: 00999')).toBeOnTheScreen();
  expect(screen.getByText('Item not found')).toBeOnTheScreen();
});

test("a product's own barcode is not read as a label", async () => {
  await scanCode('2362003905002');
  expect(screen.getByText(/^This is a product's own barcode/)).toBeOnTheScreen();
});

test('a save with no connection shows the error and keeps the edit', async () => {
  await setPriceLayout();
  await pressControl('Save');
  expect(await screen.findByText(/^No connection\. Check/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Prefix 20, .*, Price$/)).toBeOnTheScreen();
});

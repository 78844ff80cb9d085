import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'manager' });
});

async function restoreTomatoes(): Promise<void> {
  await pressControl('More product tools');
  await pressControl('Archived products');
  await pressControl('Restore Tomatoes');
}

test('an archived product leaves the list until it is restored', async () => {
  addProduct(device);
  await renderApp(device);
  await pressControl('Products');
  await pressControl('Tomatoes, طماطم');
  await pressControl('Archive product');
  await pressControl('Archive');
  await screen.findByText('No products yet');
  await restoreTomatoes();
  await pressControl('Back');
  expect(await screen.findByLabelText('Price of Tomatoes: 8.50')).toBeOnTheScreen();
});

test('restoring names the product that has taken the PLU', async () => {
  addProduct(device, { plu: '123', isArchived: true });
  addProduct(device, { plu: '123', nameEn: 'Cucumbers' });
  await renderApp(device);
  await pressControl('Products');
  await restoreTomatoes();
  expect(await screen.findByText('“Cucumbers” already has this scale number')).toBeOnTheScreen();
});

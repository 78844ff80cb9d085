import { screen } from '@testing-library/react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

import { listQuickKeys } from '../repositories/productRepository';

test('a selected key moves to the position tapped next', async () => {
  const device = await createOfflineDevice({ role: 'manager' });
  ['Tomatoes', 'Cucumbers', 'Bananas'].forEach(nameEn => addProduct(device, { nameEn }));
  await renderApp(device);
  await pressControl('Products');
  await pressControl('More product tools');
  await pressControl('Quick key order');
  await pressControl('Bananas');
  await pressControl('Tomatoes');
  await pressControl('Save order');
  await screen.findByLabelText('More product tools');
  expect(listQuickKeys(device.database).map(product => product.nameEn)).toEqual(['Bananas', 'Tomatoes', 'Cucumbers']);
});

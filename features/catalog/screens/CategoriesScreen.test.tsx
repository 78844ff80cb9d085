import { screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

import { listCategories } from '../repositories/categoryRepository';
import { listActiveProducts } from '../repositories/productRepository';
import { createCategory } from '../services/categories';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'manager' });
  const vegetables = createCategory(device, device.actor, { nameAr: 'خضار', nameEn: 'Vegetables' });
  createCategory(device, device.actor, { nameAr: 'فواكه', nameEn: 'Fruit' });
  addProduct(device, { categoryId: vegetables.id });
  await renderApp(device);
  await pressControl('Products');
  await pressControl('More product tools');
  await pressControl('Categories');
});

function listNames(): string[] {
  return listCategories(device.database).map(category => category.nameEn);
}

test('a category can be renamed', async () => {
  await pressControl('Vegetables, 1 product');
  await fillField('Category name in English', 'Veg');
  await pressControl('Save');
  expect(await screen.findByLabelText('Veg, 1 product')).toBeOnTheScreen();
});

test('a second category of the same name is refused', async () => {
  await pressControl('Add category');
  await fillField('Category name in Arabic', 'الخضار');
  await pressControl('Save');
  expect(await screen.findByText('Another category has this name')).toBeOnTheScreen();
});

test('a category can be moved up', async () => {
  await pressControl('Move Fruit up');
  await waitFor(() => expect(listNames()).toEqual(['Fruit', 'Vegetables']));
});

test('deleting a category keeps its products on sale', async () => {
  await pressControl('Vegetables, 1 product');
  await pressControl('Delete');
  await pressControl('Delete category');
  await waitFor(() => expect(listNames()).toEqual(['Fruit']));
  expect(listActiveProducts(device.database)).toHaveLength(1);
});

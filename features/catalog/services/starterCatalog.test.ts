import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';

import { listCategories } from '../repositories/categoryRepository';
import { listQuickKeys } from '../repositories/productRepository';
import { createCategory } from './categories';
import { addStarterProducts, sortStarterItemsByMatch, STARTER_ITEMS } from './starterCatalog';

const PRICED_ITEMS = STARTER_ITEMS.map(item => ({ ...item, price: 5_00 }));

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test('an item that the store already sells is not added again', () => {
  addStarterProducts(device, device.actor, PRICED_ITEMS.slice(0, 2));
  addStarterProducts(device, device.actor, PRICED_ITEMS);
  expect(listQuickKeys(device.database)).toHaveLength(STARTER_ITEMS.length);
});

test('an existing category of the same name is used, and no unused one is created', () => {
  const category = createCategory(device, device.actor, { nameAr: 'الخضار', nameEn: '' });
  addStarterProducts(device, device.actor, PRICED_ITEMS.slice(0, 1));
  expect(listCategories(device.database)).toEqual([category]);
  expect(listQuickKeys(device.database)).toMatchObject([{ categoryId: category.id }]);
});

test('an illustration is suggested from the first word of an unknown name', () => {
  expect(sortStarterItemsByMatch('موز فلبيني')[0]?.imageKey).toBe('banana');
});

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { changePrices } from './changePrices';
import { searchProducts } from './productSearch';
import type { NewProduct } from './saveProduct';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function searchNames(query: string, limit?: number): string[] {
  return searchProducts(device.database, query, limit).map(product => product.nameEn);
}

test.each<[string, string, Partial<NewProduct>]>([
  ['hamza forms', 'اناناس', { nameAr: 'أناناس' }],
  ['ta marbuta', 'كوسه', { nameAr: 'كوسة' }],
  ['alef maksura', 'كمثري', { nameAr: 'كمثرى' }],
  ['diacritics', 'رمان', { nameAr: 'رُمَّان' }],
  ['tatweel', 'مـــوز', { nameAr: 'موز' }],
  ['the article in the query', 'البصل الاحمر', { nameAr: 'بصل أحمر' }],
  ['word order', 'احمر بصل', { nameAr: 'بصل أحمر' }],
  ['directional marks', '\u200fموز', { nameAr: 'موز' }],
  ['letter case', 'KIWI', { nameEn: 'Kiwi' }],
  ['punctuation', 'mint, bunch', { nameEn: 'Mint (bunch)' }],
  ['which alias is used', 'بندوره', { aliases: ['قوطة', 'بندورة'] }],
  ['digit script', '١٢٣', { plu: '00123' }],
  ['leading zeros', '0748485200019', { barcode: '748485200019' }],
])('search ignores %s', (_difference, query, fields) => {
  addProduct(device, { nameAr: 'خيار', nameEn: 'Cucumbers' });
  const product = addProduct(device, fields);
  expect(searchProducts(device.database, query)).toEqual([product]);
});

test('an exact name precedes a prefix, a later word and a substring', () => {
  ['Pineapple', 'Red apple', 'Apple juice', 'Apple'].forEach(nameEn => addProduct(device, { nameEn }));
  expect(searchNames('apple')).toEqual(['Apple', 'Apple juice', 'Red apple', 'Pineapple']);
});

test('the limit keeps the best matches', () => {
  addProduct(device, { nameEn: 'Partial', plu: '01234' });
  addProduct(device, { nameEn: 'Exact', plu: '00123' });
  expect(searchNames('123', 1)).toEqual(['Exact']);
});

test('archived products are not found', () => {
  addProduct(device, { isArchived: true });
  expect(searchNames('tomato')).toEqual([]);
});

test('a search after a price change returns the new price', () => {
  const product = addProduct(device);
  searchNames('tomato');
  changePrices(device, device.actor, [{ productId: product.id, newPrice: 5_00 }], 'branch_today');
  expect(searchProducts(device.database, 'tomato')).toMatchObject([{ price: 5_00 }]);
});

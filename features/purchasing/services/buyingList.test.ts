import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { NewProduct } from '@/features/catalog/services/saveProduct';
import { addSupplier, buyProduct } from '@/tests/helpers/purchasing';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { saveSalesRates } from '../repositories/salesRateRepository';
import { buildBuyingList, createBuyingListDrafts } from './buyingList';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function addSellingProduct(dailyQuantity: number, overrides?: Partial<NewProduct>) {
  const product = addProduct(device, overrides);
  saveSalesRates(device.database, { dailyQuantities: { [product.id]: dailyQuantity }, fetchedAt: 0 });
  return product;
}

test('the order is the sales of the period plus the reorder level minus the stock, in whole kg', () => {
  buyProduct(device, addSellingProduct(12_300, { reorderLevel: 4000 }), { quantity: 10_000 });
  expect(buildBuyingList(device.database, 2)).toMatchObject([{ quantity: 19_000, cartonCount: null }]);
});

test('a product with enough stock is not listed', () => {
  buyProduct(device, addSellingProduct(6000, { reorderLevel: 4000 }), { quantity: 10_000 });
  expect(buildBuyingList(device.database, 1)).toEqual([]);
});

test('negative stock counts as zero', () => {
  sellProduct(device, addSellingProduct(5000), 40_000);
  expect(buildBuyingList(device.database, 1)).toMatchObject([{ quantity: 5000 }]);
});

test('a product last bought by the carton is ordered in whole cartons', () => {
  buyProduct(device, addSellingProduct(30_000), { cartonCount: 2, quantity: 14_000 });
  expect(buildBuyingList(device.database, 1)).toMatchObject([{ cartonCount: 3, quantity: 21_000 }]);
});

test('each supplier gets a draft without prices', () => {
  const supplierId = addSupplier(device).id;
  const products = [supplierId, null].map(id => addProduct(device, { supplierId: id, reorderLevel: 1000 }));
  expect(createBuyingListDrafts(device, device.actor, buildBuyingList(device.database, 1))).toMatchObject(
    products.map(product => ({ supplierId: product.supplierId, lines: [{ productId: product.id, price: null }] }))
  );
});

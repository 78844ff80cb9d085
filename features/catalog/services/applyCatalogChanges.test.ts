import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { NetworkError } from '@/shared/api/errors';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { HOUR_MS } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

import { listCategories } from '../repositories/categoryRepository';
import { listPriceChanges } from '../repositories/priceChangeRepository';
import { getProduct, listActiveProducts, listQuickKeys } from '../repositories/productRepository';
import { changePrices, expirePrices, type PriceScope } from './changePrices';
import { findDuplicateCodes } from './duplicateCodes';
import { saveQuickKeyOrder } from './ordering';
import { updateProduct } from './saveProduct';
import { addStarterProducts, STARTER_ITEMS } from './starterCatalog';

let first: OnlineDevice;
let second: OnlineDevice;
let productId: string;

beforeEach(async () => {
  first = await createOnlineDevice();
  productId = addProduct(first, { price: 6_00 }).id;
  await runSyncCycle(first);
  second = await createOnlineDevice({ contact: first.contact });
});

async function syncInOrder(...devices: OnlineDevice[]): Promise<void> {
  for (const device of devices) await runSyncCycle(device);
}

function setPrice(device: OnlineDevice, newPrice: number, scope: PriceScope = 'store'): void {
  changePrices(device, device.actor, [{ productId, newPrice }], scope);
}

function getPrice(device: OnlineDevice): number {
  return getProduct(device.database, productId).price;
}

function shiftClock(device: OnlineDevice, offsetMs: number): void {
  device.platform.clock = { getTime: () => Date.now() + offsetMs };
}

/** Runs `action` after the server has answered the next pull of `device`, and before the device applies it. */
function interceptNextPull({ platform }: OnlineDevice, action: () => unknown): void {
  const sendRequest = platform.fetch;
  platform.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.url.includes('/sync/pull')) {
      platform.fetch = sendRequest;
      await action();
    }
    return response;
  };
}

test('the whole starter catalog reaches another device', async () => {
  addStarterProducts(
    first,
    first.actor,
    STARTER_ITEMS.map(item => ({ ...item, price: 5_00 }))
  );
  await syncInOrder(first, second);
  expect(listActiveProducts(second.database)).toEqual(listActiveProducts(first.database));
  expect(listCategories(second.database)).toEqual(listCategories(first.database));
});

test('a device gets all 80 prices that change while it is pulling', async () => {
  const changes = Array.from({ length: 80 }, () => ({ productId: addProduct(first).id, newPrice: 9_25 }));
  await runSyncCycle(first);
  changePrices(first, first.actor, changes, 'store');
  interceptNextPull(second, () => runSyncCycle(first));
  await syncInOrder(second, second);
  expect(listActiveProducts(second.database).filter(product => product.price === 9_25)).toHaveLength(80);
});

test('the later price wins although the earlier one syncs last, and both stay in the history', async () => {
  setPrice(first, 7_00);
  shiftClock(second, 1000);
  setPrice(second, 9_00);
  await syncInOrder(second, first, second);
  expect([getPrice(first), getPrice(second)]).toEqual([9_00, 9_00]);
  expect(listPriceChanges(second.database, productId)).toMatchObject([{ newPrice: 9_00 }, { newPrice: 7_00 }]);
});

test.each<PriceScope>(['store', 'branch'])('a second %s price wins although the clock stepped back', async scope => {
  setPrice(first, 7_00, scope);
  shiftClock(first, -HOUR_MS);
  setPrice(first, 7_50, scope);
  await syncInOrder(first, second);
  expect([getPrice(first), getPrice(second)]).toEqual([7_50, 7_50]);
});

test('a second rename wins although the clock stepped back', async () => {
  updateProduct(first, first.actor, productId, { nameEn: 'First' });
  shiftClock(first, -HOUR_MS);
  updateProduct(first, first.actor, productId, { nameEn: 'Second' });
  await syncInOrder(first, second);
  expect(getProduct(second.database, productId).nameEn).toBe('Second');
});

test('a pulled price for today expires without another pull', async () => {
  setPrice(first, 3_00, 'branch_today');
  await syncInOrder(first, second);
  expect(getPrice(second)).toBe(3_00);
  shiftClock(second, 24 * HOUR_MS);
  expirePrices(second);
  expect(getPrice(second)).toBe(6_00);
});

test('a pulled rename keeps the branch price in effect', async () => {
  setPrice(first, 5_00, 'branch');
  updateProduct(second, second.actor, productId, { nameEn: 'Renamed' });
  await syncInOrder(first, second, first);
  expect(getProduct(first.database, productId)).toMatchObject({ nameEn: 'Renamed', price: 5_00 });
});

test('edits made during a pull are kept until they are pushed', async () => {
  setPrice(second, 9_00);
  await runSyncCycle(second);
  interceptNextPull(first, () => {
    shiftClock(first, 1000);
    setPrice(first, 7_50);
    updateProduct(first, first.actor, productId, { nameEn: 'Renamed' });
    saveQuickKeyOrder(first, first.actor, [addProduct(first).id, productId]);
    setOnline(first.platform, false);
  });
  await expect(runSyncCycle(first)).rejects.toThrow(NetworkError);
  expect(getProduct(first.database, productId)).toMatchObject({ nameEn: 'Renamed', price: 7_50, sortOrder: 1 });
});

test('the quick-key order reaches another device', async () => {
  const productIds = [addProduct(first).id, productId];
  saveQuickKeyOrder(first, first.actor, productIds);
  await syncInOrder(first, second);
  expect(listQuickKeys(second.database).map(product => product.id)).toEqual(productIds);
});

test('products that got the same barcode offline sync with their sales, and are listed as duplicates', async () => {
  sellProduct(first, addProduct(first, { barcode: '748485200019' }));
  sellProduct(second, addProduct(second, { barcode: '0748485200019' }));
  await syncInOrder(first, second, first);
  expect([first, second].map(device => countUnsyncedRecords(device.database))).toEqual([0, 0]);
  expect(findDuplicateCodes(listActiveProducts(first.database))).toMatchObject([
    { field: 'barcode', products: [{}, {}] },
  ]);
});

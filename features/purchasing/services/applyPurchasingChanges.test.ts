import type { Product } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { applyPullPage } from '@/features/sync/services/applyPullPage';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { readData } from '@/shared/api/client';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { DAY_MS, HOUR_MS } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addDraft, addSupplier, buildLine, buyProduct } from '@/tests/helpers/purchasing';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

import { findPurchase, getPurchase, listPurchases } from '../repositories/purchaseRepository';
import { listSuppliers } from '../repositories/supplierRepository';
import { buildBuyingList } from './buyingList';
import { deleteDraft, editDraft } from './drafts';
import { fetchOlderPurchases } from './purchaseHistory';
import { receivePurchase, reversePurchase } from './receiving';
import { refreshSalesRates } from './salesRates';
import { deleteSupplier } from './suppliers';

let buyer: OnlineDevice;
let shop: OnlineDevice;
let product: Product;

beforeEach(async () => {
  buyer = await createOnlineDevice();
  shop = await createOnlineDevice({ contact: buyer.contact });
  product = addProduct(buyer);
});

async function syncDevices() {
  for (const device of [buyer, shop, buyer]) await runSyncCycle(device);
}

async function addSharedDraft() {
  const draft = addDraft(buyer, [buildLine(product)]);
  await syncDevices();
  return draft;
}

test('two offline devices that receive the same draft add its stock once', async () => {
  const { id } = await addSharedDraft();
  for (const device of [buyer, shop]) receivePurchase(device, device.actor, id);
  await syncDevices();
  for (const { database } of [buyer, shop])
    expect(getStockLevel(database, product.id)).toMatchObject({ quantity: 10_000, averageCost: 2_00 });
  expect(listPurchases(shop.database, 10)).toEqual(listPurchases(buyer.database, 10));
});

test('a line that only the second receipt had comes back as a draft', async () => {
  const { id } = await addSharedDraft();
  editDraft(shop, shop.actor, id, { savedLines: [buildLine(product, { quantity: 3000 })] });
  for (const device of [buyer, shop]) receivePurchase(device, device.actor, id);
  await syncDevices();
  expect(listPurchases(shop.database, 10)).toMatchObject([
    { status: 'draft', lines: [{ quantity: 3000 }] },
    { status: 'received', lines: [{ quantity: 10_000 }] },
  ]);
});

test('a reversal on another device restores the average cost on both', async () => {
  buyProduct(buyer, product);
  const mistyped = buyProduct(buyer, product, { price: 40_00 });
  await syncDevices();
  reversePurchase(shop, shop.actor, mistyped.id);
  await syncDevices();
  for (const { database } of [buyer, shop])
    expect(getStockLevel(database, product.id)).toMatchObject({ quantity: 10_000, averageCost: 2_00 });
});

test('a pull does not overwrite a line that was added while it was in progress', async () => {
  const { id } = await addSharedDraft();
  const page = await readData(buyer.api.GET('/sync/pull'));
  editDraft(buyer, buyer.actor, id, { savedLines: [buildLine(product)] });
  applyPullPage(buyer, page);
  expect(getPurchase(buyer.database, id).lines).toHaveLength(2);
});

test('an edit made after the clock stepped back is kept', async () => {
  const { id, lines } = await addSharedDraft();
  buyer.platform.clock = { getTime: () => Date.now() - HOUR_MS };
  editDraft(buyer, buyer.actor, id, { savedLines: [{ ...lines[0]!, price: 9_00 }] });
  await syncDevices();
  expect(getPurchase(shop.database, id).lines).toMatchObject([{ price: 9_00 }]);
});

test('a deleted draft is removed from the other device', async () => {
  const { id } = await addSharedDraft();
  deleteDraft(buyer, buyer.actor, id);
  await syncDevices();
  expect(findPurchase(shop.database, id)).toBeUndefined();
});

test('a supplier deleted while an offline device bought from it comes back', async () => {
  const supplierId = addSupplier(buyer).id;
  await syncDevices();
  buyProduct(shop, product, {}, { supplierId });
  deleteSupplier(buyer, buyer.actor, supplierId);
  await syncDevices();
  expect(listSuppliers(buyer.database)).toMatchObject([{ id: supplierId }]);
});

describe('a purchase older than 90 days', () => {
  let supplierId: string;

  beforeEach(async () => {
    supplierId = addSupplier(buyer).id;
    buyProduct(buyer, product, {}, { supplierId, originalReceivedAt: Date.now() - 91 * DAY_MS });
    await runSyncCycle(buyer);
  });

  test('moves from the device to the online history', async () => {
    expect(listPurchases(buyer.database, 10)).toEqual([]);
    expect((await fetchOlderPurchases(buyer, {})).purchases).toMatchObject([{ supplierId }]);
  });

  test('still prevents the deletion of its supplier', () => {
    expect(() => deleteSupplier(buyer, buyer.actor, supplierId)).toThrow('has purchases');
  });
});

test("the buying list includes another device's sales and keeps them offline", async () => {
  await syncDevices();
  sellProduct(buyer, product, 2000);
  sellProduct(shop, product, 3000);
  await syncDevices();
  await refreshSalesRates(buyer);
  setOnline(buyer.platform, false);
  await refreshSalesRates(buyer);
  expect(buildBuyingList(buyer.database, 1)).toMatchObject([{ quantity: 5000 }]);
});

test('a reversal reaches a device that replays the receipt to a restored server', async () => {
  const { id } = await addSharedDraft();
  receivePurchase(buyer, buyer.actor, id);
  await syncDevices();
  reversePurchase(shop, shop.actor, id);
  await runSyncCycle(shop);
  // To the buyer's device, this is a restore from a backup that holds both records.
  const epoch = buyer.platform.crypto.generateId();
  saveSyncState(buyer.database, { ...findSyncState(buyer.database)!, epoch, cursor: `${epoch}:1` });
  await runSyncCycle(buyer);
  expect(getPurchase(buyer.database, id).status).toBe('reversed');
});

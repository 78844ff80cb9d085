import { expect } from '@playwright/test';

import { listActiveProducts } from '@/features/catalog/repositories/productRepository';
import type { NewProduct } from '@/features/catalog/services/saveProduct';
import { runSyncCycle } from '@/features/sync/services/syncCycle';

import { createOnlineDevice, type OnlineDevice } from '../helpers/onlineDevice';
import { addProduct } from '../helpers/selling';
import { enterPin, joinStore } from './flows/account';
import { openStockTab, pressProductRow } from './flows/inventory';
import { fillLineFields, openPurchases, receivePurchase, startPurchase } from './flows/purchasing';
import type { AppPage } from './support/AppPage';
import { test } from './support/fixtures';

const LETTUCE = { nameAr: 'خس', nameEn: 'Lettuce', sellMode: 'unit', price: 3_00 } as const;

/** Joins a new store that has `products`, and returns the store's other device. */
async function joinStoreWithProducts(app: AppPage, products: Partial<NewProduct>[]): Promise<OnlineDevice> {
  const device = await createOnlineDevice();
  products.forEach(product => addProduct(device, product));
  await runSyncCycle(device);
  await joinStore(app, device.contact);
  return device;
}

test('acceptance 8: receiving 10 units at 2.00 into a stock of 0 gives 10 at a cost of 2.00', async ({ app }) => {
  await joinStoreWithProducts(app, [LETTUCE]);
  await openStockTab(app);
  await expect(app.getByLabel(/^Lettuce, .*, \D?0\D? pc$/)).toBeVisible();

  await receivePurchase(app, { product: LETTUCE, quantity: '10', unitCost: '2' });

  await expect(app.getByLabel(/^Lettuce, Cost 2\.00, \D?10\D? pc$/)).toBeVisible();
});

test('a line whose keypad was dismissed offline is in the draft after a restart', async ({ app }) => {
  await joinStoreWithProducts(app, [LETTUCE]);
  await openPurchases(app);
  await startPurchase(app);
  await pressProductRow(app, LETTUCE);
  await app.setServerReachable(false);
  await fillLineFields(app, '10', '2');
  await app.getByLabel('Close').click({ position: { x: 10, y: 10 } });
  await app.getByLabel('Review, SAR 20.00').waitFor();

  await app.loadApp();
  await enterPin(app);
  await openPurchases(app);

  await expect(app.getByLabel(/Draft · 1 item.*20\.00$/)).toBeVisible();
});

test("Today's prices reprices 80 items by digits and Next, with the active item in view", async ({ app }) => {
  test.slow();
  const names = Array.from({ length: 80 }, (_, index) => `Item ${index}`);
  const otherDevice = await joinStoreWithProducts(
    app,
    names.map(nameEn => ({ nameEn }))
  );
  await app.pressControl('Products');
  await app.pressControl("Today's prices");

  for (const name of names) {
    await app.pressKeys('9');
    await expect(app.getByLabel(`${name}, 9.00, No cost yet`)).toBeInViewport({ ratio: 0.9 });
    await app.pressControl('Next item');
  }
  await app.pressControl('Save 80 prices');

  await expect(async () => {
    await runSyncCycle(otherDevice);
    expect(listActiveProducts(otherDevice.database).filter(product => product.price === 9_00)).toHaveLength(80);
  }).toPass();
});

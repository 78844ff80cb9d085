import { expect } from '@playwright/test';

import { joinStore, setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { countStock, openProductStock, recordWaste, setReorderLevel } from './flows/inventory';
import { receivePurchase } from './flows/purchasing';
import { openShift } from './flows/shifts';
import { test } from './support/fixtures';

test('acceptance 6: selling 1.5 kg of 5 kg with a reorder level of 4 shows a badge', async ({ app, openApp }) => {
  const contact = await setUpNewStore(app);
  await addProduct(app);
  await countStock(app, TOMATOES, '5');
  await setReorderLevel(app, TOMATOES, '4');
  await openShift(app);
  await expect(app.getByLabel('Stock')).toBeVisible();

  await weighProduct(app, TOMATOES, '1.5');
  await payExactCash(app);
  await app.pressControl('New sale');

  await expect(app.getByText('Running low: Tomatoes')).toBeVisible();
  await app.pressControl('Stock, 1 low');
  await app.pressControl('Low (1)');
  await expect(app.getByLabel(/^Tomatoes, Low.*3\.500. kg$/)).toBeVisible();
  const otherApp = await openApp();
  await joinStore(otherApp, contact);
  await expect(otherApp.getByLabel('Stock, 1 low')).toContainText('1');
});

test('waste appears with its cost in the stock history of its product', async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app);
  await receivePurchase(app, { product: TOMATOES, quantity: '10', unitCost: '3' });

  await recordWaste(app, TOMATOES, '2', 'spoiled');

  await openProductStock(app, TOMATOES);
  await expect(app.getByLabel(/^In stock: .8\.000. kg$/)).toBeVisible();
  await expect(app.getByText('Waste · Spoiled')).toBeVisible();
  await expect(app.getByText(/^SAR .*−6\.00/)).toBeVisible();
});

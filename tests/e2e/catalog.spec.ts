import { expect } from '@playwright/test';

import starterCatalog from '@/features/catalog/data/starterCatalog.json';

import { LARGE_PHOTO_PATH } from '../helpers/photos';
import { enterPin, joinStore, setUpNewStore } from './flows/account';
import { addProduct, changePrice, openPriceSheet, openProductForm, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { openShift } from './flows/shifts';
import { test } from './support/fixtures';

test('acceptance 5: a price edited from 6.00 to 7.50 applies to the next sale and is stored', async ({
  app,
  openApp,
}) => {
  const product = { ...TOMATOES, price: '6.00' };
  const contact = await setUpNewStore(app);
  await addProduct(app, product);
  await changePrice(app, product, '7.50');
  await openShift(app);
  await weighProduct(app, product, '2');
  await payExactCash(app);
  await expect(app.getByLabel(/Total.*: .*15\.00$/)).toBeVisible();

  const otherApp = await openApp();
  await joinStore(otherApp, contact);
  await openProductForm(otherApp, product);
  await otherApp.pressControl('Price history');
  await expect(otherApp.getByLabel('From 6.00 to 7.50')).toBeVisible();
});

test('a price for today expires on an open, offline checkout', async ({ app }) => {
  await app.page.clock.install();
  await setUpNewStore(app);
  await addProduct(app);
  await app.setServerReachable(false);
  await openPriceSheet(app);
  await app.pressControl('Today only');
  await app.pressKeys('3');
  await app.pressControl('Save price');
  await openShift(app);
  await expect(app.getByLabel('Tomatoes, 3.00 / kg')).toBeVisible();

  await app.page.clock.fastForward('24:00:00');

  await expect(app.getByLabel('Tomatoes, 8.50 / kg')).toBeVisible();
});

test('a new owner prices a whole starter category and sells from it', async ({ app }) => {
  await setUpNewStore(app);
  await app.pressControl('Products');
  await app.pressControl('Choose from the ready list');
  await app.pressControl('Vegetables');
  await app.pressControl('Tick all');
  await app.pressControl(/^Type the prices/);
  const items = starterCatalog.products.filter(item => item.categoryKey === 'vegetables');
  for (const item of items) {
    await app.pressKeys('4');
    await expect(app.getByLabel(`Price of ${item.nameEn}: 4`)).toBeInViewport();
    await app.pressControl('Next item');
  }
  await app.pressControl(`Add ${items.length} items`);
  await openShift(app);
  await weighProduct(app, TOMATOES, '2');
  await expect(app.getByText('SAR 8.00')).toBeVisible();
});

test('a photo reaches another device, which shows it full screen after an offline restart', async ({
  app,
  openApp,
}) => {
  const contact = await setUpNewStore(app);
  await addProduct(app);
  await openProductForm(app, TOMATOES);
  await app.pressControl('Add a picture');
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControl('Gallery')]);
  await fileChooser.setFiles(LARGE_PHOTO_PATH);
  await app.getByLabel('View the picture').waitFor();
  await app.pressControl('Save');

  const otherApp = await openApp();
  await joinStore(otherApp, contact);
  await openProductForm(otherApp, TOMATOES);
  await otherApp.getByLabel('View the picture').waitFor();
  await otherApp.setServerReachable(false);
  await otherApp.loadApp();
  await enterPin(otherApp);
  await openProductForm(otherApp, TOMATOES);
  await otherApp.pressControl('View the picture');

  await expect(otherApp.getByLabel('Close image').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

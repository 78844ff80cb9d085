import { expect } from '@playwright/test';

import { setUpNewStore } from './flows/account';
import { addProduct, openProductForm, TOMATOES } from './flows/catalog';
import {
  enterSplitPayment,
  openLabelLayouts,
  openLayoutSheet,
  payExactCash,
  pressQuickKey,
  scanCode,
} from './flows/checkout';
import { openShift } from './flows/shifts';
import { test } from './support/fixtures';

const WEIGHT_LABEL = '2000123012504';

test.beforeEach(async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app);
  await openProductForm(app, TOMATOES);
  await app.fillField(app.t('catalog.plu'), '00123');
  await app.pressControl('Save');
  await openShift(app);
});

test('acceptance 2: scanning 2000123012504 adds a line of 1.250 kg', async ({ app }) => {
  await scanCode(app, WEIGHT_LABEL);
  await app.pressControl('Open cart');
  await expect(app.getByLabel('Tomatoes, 1.250 × 8.50, 10.63')).toBeVisible();
});

test('acceptance 3: 20 cash and 20 card keep Confirm disabled, and 20 and 30 complete a sale of 50.00', async ({
  app,
}) => {
  await pressQuickKey(app, TOMATOES);
  await app.pressControl('Amount');
  await app.pressKeys('50');
  await app.pressControl('Add, SAR 50.00');

  await enterSplitPayment(app, '20', '20');
  await expect(app.getByLabel('Remaining: 10.00')).toBeVisible();
  await expect(app.getByLabel('Confirm')).toBeDisabled();

  await app.pressControl('Card: 20');
  await app.pressKeys('30');
  await app.pressControl('Confirm');
  await expect(app.getByText('Sale complete')).toBeVisible();
});

test('20 scans with no pause add 20 lines', async ({ app }) => {
  await scanCode(app, Array(20).fill(WEIGHT_LABEL).join('\n'));
  await expect(app.getByText('SAR 212.60')).toBeVisible();
});

test('a scan on the receipt starts the next sale', async ({ app }) => {
  await scanCode(app, WEIGHT_LABEL);
  await payExactCash(app);
  await app.getByText('Sale complete').waitFor();
  await scanCode(app, '2000123020000');
  await expect(app.getByText('SAR 17.00')).toBeVisible();
});

test('after the owner saves a price layout, 2000123010632 adds 10.63', async ({ app }) => {
  await openLabelLayouts(app);
  await openLayoutSheet(app, '20');
  await app.pressControl('Price');
  await app.pressControl('Done');
  await app.pressControl('Save');
  await app.pressControl('Checkout');
  await scanCode(app, '2000123010632');
  await expect(app.getByText('SAR 10.63')).toBeVisible();
});

test('a slow press works although the scanner input takes the focus back', async ({ app }) => {
  await app.getByLabel('Tomatoes, 8.50 / kg').click({ delay: 150 });
  await app.getByLabel('1 kg').click({ delay: 150 });
  await expect(app.getByLabel('Pay')).toBeVisible();
});

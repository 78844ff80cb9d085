import { expect } from '@playwright/test';

import { parseQrTags, readQrCode } from '../helpers/qrCode';
import { enterPin, setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { openReceipt, showSalesHistory } from './flows/sales';
import { closeShift, openShift, showCurrentShift } from './flows/shifts';
import { switchToNewCashier } from './flows/staff';
import type { AppPage } from './support/AppPage';
import { test } from './support/fixtures';

const PRODUCT = { ...TOMATOES, price: '10.00' };

test.beforeEach(async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app, PRODUCT);
});

async function sellWeight(app: AppPage, weight: string) {
  await weighProduct(app, PRODUCT, weight);
  await payExactCash(app);
}

/** Prints the receipt on screen, and returns the QR tags of the page that the print dialog received. */
async function printReceipt(app: AppPage) {
  await app.pressControl('Print');
  const frame = app.page.locator('#print-frame');
  const printedPage = await app.page.context().newPage();
  await printedPage.setContent((await frame.getAttribute('srcdoc'))!);
  const payload = readQrCode(await printedPage.locator('figure').screenshot());
  await printedPage.close();
  await frame.evaluate(element => element.remove());
  return parseQrTags(payload!);
}

test('sales that were printed offline show as reported after a reconnect', async ({ app }) => {
  await openShift(app);
  await app.setServerReachable(false);
  for (const weight of ['1', '2', '3']) {
    await sellWeight(app, weight);
    expect(await printReceipt(app)).toMatchObject({ 4: `${weight}0.00` });
    await app.pressControl('New sale');
  }
  await expect(app.getByText('No connection · 3 sales waiting to sync')).toBeVisible();

  await app.setServerReachable(true);

  await expect(app.getByText(/waiting to sync/)).toBeHidden();
  await showSalesHistory(app);
  await expect(app.page.getByLabel(/, Reported$/)).toHaveCount(3);
});

test('acceptance 9: a cashier has no management tabs, and a void asks for a manager', async ({ app }) => {
  await switchToNewCashier(app);
  await openShift(app);
  await sellWeight(app, '1');
  await app.pressControl('New sale');
  await expect(app.getByLabel('More')).toBeVisible();
  await expect(app.getByLabel(/^(Products|Stock|Reports)\b/)).toBeHidden();

  await showSalesHistory(app);
  await openReceipt(app, 1);
  await app.pressControl('Void sale');
  await app.pressControl('Refund, SAR 10.00');
  await expect(app.getByText('Manager approval')).toBeVisible();

  await enterPin(app);
  await expect(app.getByText('Refund complete')).toBeVisible();
  await expect(app.getByText('Reported to ZATCA')).toBeVisible();
});

test('acceptance 10: opening cash 100, cash sales 40 and a count of 135 show a difference of -5', async ({ app }) => {
  await openShift(app, '100');
  await sellWeight(app, '4');
  await app.pressControl('New sale');
  await showCurrentShift(app);
  await closeShift(app, '135');

  await expect(app.getByLabel('Expected cash: 140.00')).toBeVisible();
  await expect(app.getByLabel(/^Difference: .?−5\.00$/)).toBeVisible();
});

import { expect } from '@playwright/test';

import { parseQrTags, readQrCode } from '../helpers/qrCode';
import { joinStore, setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { recordWaste } from './flows/inventory';
import { receivePurchase } from './flows/purchasing';
import { openReports } from './flows/reports';
import { openShift } from './flows/shifts';
import type { AppPage } from './support/AppPage';
import { test } from './support/fixtures';

/** Presses Print, and returns the QR tags of the page that is sent to the printer. */
async function printReceipt(app: AppPage, total: string): Promise<ReturnType<typeof parseQrTags>> {
  await app.pressControl('Print');
  const printFrame = app.page.locator('#print-frame');
  await expect(printFrame.contentFrame().locator('body')).toContainText(total);
  const paper = await app.page.context().newPage();
  await paper.setContent((await printFrame.getAttribute('srcdoc'))!);
  const image = await paper.screenshot({ fullPage: true });
  await paper.close();
  return parseQrTags(readQrCode(image)!);
}

test("acceptance 4: three offline sales print with QR codes, sync, and appear on a second device's report", async ({
  app,
  openApp,
}) => {
  const contact = await setUpNewStore(app);
  await addProduct(app);
  await openShift(app);
  const secondApp = await openApp();
  await joinStore(secondApp, contact);
  await openReports(secondApp);

  await app.setServerReachable(false);
  for (const [weight, total] of [
    ['1.250', '10.63'],
    ['2', '17.00'],
    ['3', '25.50'],
  ] as const) {
    await weighProduct(app, TOMATOES, weight);
    await payExactCash(app);
    expect(await printReceipt(app, total)).toMatchObject({ 4: total });
    await app.pressControl('New sale');
  }
  await expect(app.getByText('No connection · 3 sales waiting to sync')).toBeVisible();
  await expect(secondApp.getByText('No sales yet')).toBeVisible();

  await app.setServerReachable(true);

  await expect(app.getByText(/waiting to sync/)).toBeHidden();
  await expect(secondApp.getByLabel('Invoices: 3')).toBeVisible();
  await expect(secondApp.getByText('SAR 53.13')).toBeVisible();
  await expect(secondApp.getByLabel('Tomatoes, 6.250 kg, 53.13')).toBeVisible();
});

test('acceptance 7: 2 kg of waste at a cost of 3.00 lowers the stock by 2 and is reported as 6.00', async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app);
  await receivePurchase(app, { product: TOMATOES, quantity: '10', unitCost: '3' });
  await expect(app.getByLabel(/^Tomatoes, Cost 3\.00, .10\.000. kg$/)).toBeVisible();

  await recordWaste(app, TOMATOES, '2', 'spoiled');

  await expect(app.getByLabel(/^Tomatoes, Cost 3\.00, .8\.000. kg$/)).toBeVisible();
  await openReports(app);
  await expect(app.getByLabel('Waste cost: 6.00')).toBeVisible();
  await app.pressControl('Waste by product and reason');
  await expect(app.getByLabel('Spoiled: 6.00')).toBeVisible();
});

import { expect } from '@playwright/test';

import { parseQrTags, readQrCode } from '../helpers/qrCode';
import { setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { openShift } from './flows/shifts';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app);
  await openShift(app);
});

test('acceptance 1: a fresh account sells 1.250 kg at 8.50 with VAT 1.39 and a QR code', async ({ app }) => {
  await weighProduct(app, TOMATOES, '1.250');
  await expect(app.getByText('SAR 10.63')).toBeVisible();
  await payExactCash(app);

  await expect(app.getByLabel(/VAT 15%.*: 1\.39$/)).toBeVisible();
  await expect(app.getByText('Reported to ZATCA')).toBeVisible();
  const tags = parseQrTags(readQrCode(await app.getByLabel('Invoice QR code').screenshot())!);
  expect(Object.keys(tags)).toHaveLength(9);
  expect(tags).toMatchObject({ 4: '10.63', 5: '1.39' });
});

test('a sale made while the server is down is reported after it returns', async ({ app }) => {
  await app.setServerReachable(false);
  await weighProduct(app, TOMATOES, '1.250');
  await payExactCash(app);
  await expect(app.getByText(app.t('sales.delivery.local'))).toBeVisible();

  await app.setServerReachable(true);

  await expect(app.getByText('Reported to ZATCA')).toBeVisible();
});

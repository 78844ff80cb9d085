import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { parseQrTags, readQrCode } from '../helpers/qrCode';
import { setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { payExactCash, weighProduct } from './flows/checkout';
import { openShift } from './flows/shifts';
import { test } from './support/fixtures';

const NON_ASCII_DIGIT_PATTERN = /[٠-٩۰-۹٫]/;

test.use({ locale: 'ar-SA' });

test('a device in ar-SA writes ASCII digits and Gregorian dates to JSON, XML, QR and CSV', async ({ app }) => {
  const { page, t } = app;
  await setUpNewStore(app);
  await addProduct(app);
  await openShift(app);
  await weighProduct(app, TOMATOES, '1.238');

  let jsonWithXml = '';
  await page.route('**/sync/push', route => {
    jsonWithXml += route.request().postData() ?? '';
    return route.continue();
  });
  await payExactCash(app);
  await app.getByText(t('sales.delivery.reported')).waitFor();
  expect(jsonWithXml).not.toMatch(NON_ASCII_DIGIT_PATTERN);
  expect(jsonWithXml).toMatch(/"occurred_at":"20\d\d-/);
  expect(jsonWithXml).toMatch(/<cbc:IssueDate>20\d\d-/);

  const tags = parseQrTags(readQrCode(await app.getByLabel(t('sales.receipt.qrCode')).locator('svg').screenshot())!);
  expect(tags[3]).toMatch(/^20\d\d-\d\d-\d\dT/);
  expect(tags[4]).toBe('10.52');

  await app.pressControl(t('sales.receipt.newSale'));
  await app.pressControl(t('common.tabs.reports'));
  const download = page.waitForEvent('download');
  await app.pressControl(t('reports.export'));
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).not.toMatch(NON_ASCII_DIGIT_PATTERN);
  expect(csv).toMatch(/^20\d\d-\d\d-\d\d/m);
  expect(csv).toContain('1.238,10.52');
});

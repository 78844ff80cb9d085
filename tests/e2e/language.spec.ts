import { expect, type Locator } from '@playwright/test';

import { setUpNewStore } from './flows/account';
import { addProduct, TOMATOES } from './flows/catalog';
import { weighProduct } from './flows/checkout';
import { openShift } from './flows/shifts';
import { AppPage } from './support/AppPage';
import { test } from './support/fixtures';

async function isRightOf(first: Locator, second: Locator): Promise<boolean> {
  return (await first.boundingBox())!.x > (await second.boundingBox())!.x;
}

test('acceptance 11: Arabic makes the screens right-to-left, keeps the cart and asks for no PIN', async ({ app }) => {
  await setUpNewStore(app);
  await addProduct(app);
  await openShift(app);
  await weighProduct(app, TOMATOES, '1.250');
  await app.pressControl('More');
  expect(await isRightOf(app.getByLabel('Checkout'), app.getByLabel('More'))).toBe(false);

  await app.pressControl('Language, English');
  await app.pressControl('العربية');

  const arabicApp = new AppPage(app.page, 'ar');
  const { t } = arabicApp;
  await expect(arabicApp.getByText(t('common.amount', { amount: '10.63' }))).toBeVisible();
  expect(await isRightOf(arabicApp.getByLabel('البيع'), arabicApp.getByLabel('المزيد'))).toBe(true);
  for (const tab of ['products', 'reports', 'more'] as const) {
    const title = t(`common.tabs.${tab}`);
    await arabicApp.pressControl(title);
    await expect(app.page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  }
  await arabicApp.pressControl('الموظفون');
  expect(await isRightOf(arabicApp.getByLabel(t('common.back')), arabicApp.getByText('الموظفون'))).toBe(true);
});

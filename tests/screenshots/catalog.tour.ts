import { getPrimaryName } from '@/shared/locales/names';

import { DEMO_CONTACTS, joinStore, setUpNewStore } from '../e2e/flows/account';
import { changePrice, openPriceSheet, openProductForm, TOMATOES } from '../e2e/flows/catalog';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const VINE_TOMATOES = { nameAr: 'طماطم عنقودي', nameEn: 'Vine tomatoes' };

async function openMenuEntry(app: AppPage, title: string): Promise<void> {
  await app.pressControl(app.t('catalog.menu'));
  await app.pressControl(title);
}

test('catalog', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await app.pressControl(t('common.tabs.products'));
  await captureScreen(app, 'catalog-list');
  await app.pressControl(t('catalog.menu'));
  await captureScreen(app, 'catalog-menu');
  await app.pressControl(t('catalog.order.title'));
  await app.pressControl(getPrimaryName(TOMATOES, app.language));
  await captureScreen(app, 'catalog-quick-key-order');
  await app.pressControl(t('common.back'));
  await openMenuEntry(app, t('catalog.categories.title'));
  await captureScreen(app, 'catalog-categories');
  await app.pressControl(t('catalog.categories.add'));
  await captureScreen(app, 'catalog-category-dialog');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));
  await openProductForm(app, TOMATOES);
  await captureScreen(app, 'catalog-form');
  await app.pressControl(t('catalog.image.change'));
  await captureScreen(app, 'catalog-image-sheet');
  await app.pressControl(t('catalog.image.showAll'));
  await captureScreen(app, 'catalog-image-sheet-expanded');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('catalog.scanBarcode'));
  await app.getByLabel(t('catalog.archive.action')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'catalog-form-codes');
  await app.pressControl(new RegExp(`^${t('catalog.category')}: `));
  await captureScreen(app, 'catalog-category-sheet');
  await app.page.getByRole('radio', { checked: true }).last().click();
  await app.pressControl(t('common.back'));
  await openPriceSheet(app);
  await captureScreen(app, 'catalog-price-sheet');
});

// These screens need edits, which would show in the other tours of the demo store.
test('catalog of a new store', async ({ app, openApp }) => {
  const { t } = app;
  const contact = await setUpNewStore(app);
  await app.pressControl(t('common.tabs.products'));
  await captureScreen(app, 'catalog-empty');
  await app.pressControl(t('catalog.starter.open'));
  for (const item of [TOMATOES, VINE_TOMATOES]) await app.pressControl(getPrimaryName(item, app.language));
  await captureScreen(app, 'catalog-starter-selection');
  await app.pressControl(new RegExp(`^${t('catalog.starter.setPrices')}`));
  await app.pressKeys('8.5');
  await app.pressControl(t('catalog.starter.next'));
  await app.pressKeys('12');
  await captureScreen(app, 'catalog-starter-prices');
  await app.pressControl(t('catalog.starter.add', { count: 2 }));
  await app.getByText(t('catalog.starter.added', { count: 2 })).waitFor({ state: 'hidden' });

  await changePrice(app, TOMATOES, '9');
  await openPriceSheet(app, { ...TOMATOES, price: '9.00' });
  await app.pressControl(t('catalog.priceScopes.branch_today'));
  await app.pressKeys('5');
  await app.pressControl(t('catalog.priceSheet.save'));
  await openPriceSheet(app, { ...TOMATOES, price: '5.00' });
  await captureScreen(app, 'catalog-price-sheet-markdown');
  await app.pressControl(t('catalog.history.title'));
  await captureScreen(app, 'catalog-price-history');
  await app.pressControl(t('common.back'));

  const otherApp = await openApp();
  await joinStore(otherApp, contact);
  await otherApp.setServerReachable(false);
  for (const [device, product] of [
    [app, TOMATOES],
    [otherApp, VINE_TOMATOES],
  ] as const) {
    await openProductForm(device, product);
    await device.fillField(t('catalog.plu'), '123');
    await device.pressControl(t('common.save'));
  }
  await otherApp.setServerReachable(true);
  await otherApp.getByLabel(t('catalog.duplicates.notice')).waitFor();
  await captureScreen(otherApp, 'catalog-duplicate-notice');
  await otherApp.pressControl(t('catalog.duplicates.notice'));
  await captureScreen(otherApp, 'catalog-duplicates');

  await openProductForm(app, VINE_TOMATOES);
  await app.pressControl(t('catalog.archive.action'));
  await app.pressControl(t('catalog.archive.confirm'));
  await app.getByText(t('catalog.archive.archived')).waitFor({ state: 'hidden' });
  await openMenuEntry(app, t('catalog.archive.title'));
  await captureScreen(app, 'catalog-archive');
});

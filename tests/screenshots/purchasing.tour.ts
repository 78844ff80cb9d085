import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { TOMATOES } from '../e2e/flows/catalog';
import { matchLabel, pressProductRow } from '../e2e/flows/inventory';
import { fillLineFields, openPurchases, receiveDraft } from '../e2e/flows/purchasing';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const SUPPLIER_NAMES = { ar: 'مزارع وادي الدواسر', en: 'Wadi Al Dawasir Farms' };
const CARTON_LINES = [
  { product: TOMATOES, texts: ['10', '42', '68.4'] },
  { product: { nameAr: 'خيار', nameEn: 'Cucumbers' }, texts: ['6', '22', '41.5'] },
  { product: { nameAr: 'بطاطس', nameEn: 'Potatoes' }, texts: ['20', '48', '200'] },
];

async function captureSupplierForm(app: AppPage): Promise<void> {
  const { t } = app;
  await app.pressControl(t('purchasing.suppliers.title'));
  await app.pressControl(t('purchasing.suppliers.new'));
  await app.fillField(t('purchasing.suppliers.name'), SUPPLIER_NAMES[app.language]);
  await app.fillField(t('purchasing.suppliers.phone'), '+966501234567');
  await captureScreen(app, 'purchasing-supplier-form');
  await app.pressControl(t('common.save'));
  await captureScreen(app, 'purchasing-suppliers');
  await app.pressControl(t('common.back'));
}

async function captureDraft(app: AppPage): Promise<void> {
  const { t } = app;
  await openPurchases(app);
  await app.pressControl(t('purchasing.new'));
  await captureScreen(app, 'purchasing-supplier-sheet');
  await app.pressControl(SUPPLIER_NAMES[app.language]);
  for (const { product, texts } of CARTON_LINES) {
    await pressProductRow(app, product);
    await app.pressControl(t('purchasing.line.modes.carton'));
    await fillLineFields(app, ...texts);
    if (product === TOMATOES) await captureScreen(app, 'purchasing-line-sheet');
    await app.pressControl(matchLabel(t('common.add')));
  }
  await captureScreen(app, 'purchasing-items');
  await app.pressControl(matchLabel(t('purchasing.draft.review')));
  await captureScreen(app, 'purchasing-draft');
  await app.pressControl(t('purchasing.vatModes.exclusive'));
  await app.pressControl(matchLabel(t('purchasing.invoiceNumber')));
  await app.fillField(t('purchasing.invoiceNumber'), 'A-2041');
  await captureScreen(app, 'purchasing-invoice-number');
  await app.pressControl(t('common.save'));
  await app.getByText(t('common.total')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'purchasing-draft-vat');
}

async function capturePrices(app: AppPage): Promise<void> {
  const { t } = app;
  for (const price of ['9.5', '5.5']) {
    await app.pressKeys(price);
    await app.pressControl(t('purchasing.prices.next'));
  }
  await captureScreen(app, 'purchasing-todays-prices');
  await app.pressControl(new RegExp(`^${t('catalog.priceScope')}: `));
  await captureScreen(app, 'purchasing-price-scope');
  await app.pressControl(t('catalog.priceScopes.branch_today'));
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.discard.confirm'));
}

async function captureSupplierHistory(app: AppPage): Promise<void> {
  const { t } = app;
  await app.pressControl(t('purchasing.suppliers.title'));
  await app.pressControl(matchLabel(SUPPLIER_NAMES[app.language]));
  await app.pressControl(t('purchasing.suppliers.sections.lastCosts'));
  await captureScreen(app, 'purchasing-last-costs');
  await app.pressControl(t('purchasing.suppliers.sections.purchases'));
  await app.pressControl(matchLabel(SUPPLIER_NAMES[app.language]));
  await captureScreen(app, 'purchasing-received');
  await app.pressControl(t('purchasing.reversal.action'));
  await app.pressControl(t('purchasing.reversal.confirm'));
  await captureScreen(app, 'purchasing-reversed');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('purchasing.older.title'));
  await captureScreen(app, 'purchasing-older');
}

test('purchasing', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await openPurchases(app);
  await app.pressControl(t('purchasing.buyingList.title'));
  await app.pressControl(t('purchasing.buyingList.dayCount', { count: 3 }));
  await captureScreen(app, 'purchasing-buying-list');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));
  await captureSupplierForm(app);
  await captureDraft(app);
  await receiveDraft(app);
  await capturePrices(app);
  await captureScreen(app, 'purchasing-purchases');
  await app.pressControl(t('common.back'));
  await captureSupplierHistory(app);
});

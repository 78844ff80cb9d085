import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { TOMATOES } from '../e2e/flows/catalog';
import { matchLabel, openStockTab, pressProductRow } from '../e2e/flows/inventory';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function captureCount(app: AppPage) {
  const { t } = app;
  await app.pressControl(t('inventory.tasks.count'));
  await app.pressControl(t('inventory.count.start'));
  await pressProductRow(app, TOMATOES);
  await app.pressKeys('42.5');
  await captureScreen(app, 'count-pad');
  await app.pressControl(t('inventory.count.next'));
  await app.getByLabel(t('inventory.count.skip')).waitFor();
  await app.pressKeys('0');
  await app.pressControl(t('common.save'));
  await captureScreen(app, 'count-list');
  await pressProductRow(app, TOMATOES);
  await app.pressKeys('6');
  await captureScreen(app, 'count-pad-counted');
  await app.pressControl(t('inventory.count.addToLine'));
  await app.pressControl(matchLabel(t('inventory.count.review')));
  await captureScreen(app, 'count-review');
  await app.pressControl(t('inventory.count.submit'));
  await app.pressControl(t('inventory.tasks.count'));
  const historyRow = app.getByLabel(new RegExp(`${t('common.itemCount', { count: 2 })}, `));
  await historyRow.waitFor();
  await captureScreen(app, 'count-start');
  await historyRow.click();
  await captureScreen(app, 'count-result');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));
}

async function captureWaste(app: AppPage) {
  await app.pressControl(app.t('inventory.tasks.waste'));
  await pressProductRow(app, { nameAr: 'خيار', nameEn: 'Cucumbers' });
  await app.pressKeys('2');
  await captureScreen(app, 'waste-pad');
  await app.pressControl(matchLabel(app.t('inventory.waste.submit')));
  await captureScreen(app, 'waste-recorded');
  await app.pressControl(app.t('common.back'));
}

async function captureProduct(app: AppPage) {
  const { t } = app;
  await pressProductRow(app, TOMATOES);
  await app.pressControl(matchLabel(t('inventory.reorderLevel')));
  await app.pressKeys('45');
  await captureScreen(app, 'stock-reorder-level');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('inventory.count.countProduct'));
  await app.pressKeys('44');
  await captureScreen(app, 'stock-product-count');
  await app.pressControl(matchLabel(t('inventory.count.submit')));
  await captureScreen(app, 'stock-product');
  await app.pressControl(t('common.back'));
}

async function captureTransfer(app: AppPage) {
  await app.pressControl(app.t('inventory.tasks.transfer'));
  await pressProductRow(app, TOMATOES);
  await app.pressKeys('12');
  await captureScreen(app, 'transfer-pad');
  await app.pressControl(matchLabel(app.t('common.save')));
  await app.pressControl(matchLabel(app.t('inventory.transfer.review')));
  await captureScreen(app, 'transfer-review');
}

test('inventory', async ({ app }) => {
  await joinStore(app, DEMO_CONTACTS.owner);
  await openStockTab(app);
  await captureScreen(app, 'stock-levels');
  await captureCount(app);
  await captureWaste(app);
  await captureProduct(app);
  await captureScreen(app, 'stock-levels-flagged');
  await app.setServerReachable(false);
  await pressProductRow(app, TOMATOES);
  await captureScreen(app, 'stock-product-offline');
  await app.pressControl(app.t('common.back'));
  await captureTransfer(app);
});

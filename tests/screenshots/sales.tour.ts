import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { getPrimaryName } from '@/shared/locales/names';

import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { TOMATOES } from '../e2e/flows/catalog';
import { payExactCash, weighProduct } from '../e2e/flows/checkout';
import { openReceipt, showSalesHistory } from '../e2e/flows/sales';
import { closeShift, openShift, showCurrentShift } from '../e2e/flows/shifts';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { createOnlineDevice } from '../helpers/onlineDevice';
import { retireOnServer } from '../helpers/retirement';
import { addProduct, sellProduct } from '../helpers/selling';
import { captureScreen } from './captureScreen';

async function captureRefund(app: AppPage) {
  const { t } = app;
  await openReceipt(app, 1);
  await app.pressControl(t('sales.refund.voidSale'));
  await captureScreen(app, 'sales-void');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('sales.refund.returnItems'));
  await app.pressControl(new RegExp(`^${getPrimaryName(TOMATOES, app.language)}, `));
  await app.pressKeys('0.5');
  await captureScreen(app, 'sales-return-quantity');
  await app.pressControl(t('common.done'));
  await captureScreen(app, 'sales-return');
  await app.pressControl(new RegExp(`^${t('sales.refund.submit')}, `));
  await captureScreen(app, 'sales-credit-note');
  await app.pressControl(t('common.done'));
  await captureScreen(app, 'sales-reprint');
  await app.pressControl(t('common.back'));
}

async function captureShift(app: AppPage) {
  const { t } = app;
  await showCurrentShift(app);
  await app.pressControl(t('shifts.directions.paid_out'));
  await app.fillField(t('shifts.movement.reason'), 'أكياس');
  await app.pressKeys('15');
  await captureScreen(app, 'shift-paid-out');
  await app.pressControl(t('common.save'));
  await captureScreen(app, 'shift-current');
  await app.pressControl(t('shifts.close.title'));
  await captureScreen(app, 'shift-count');
  await app.pressControl(t('common.back'));
  await closeShift(app, '95');
  await captureScreen(app, 'shift-summary');
  await app.pressControl(t('common.back'));
  await captureScreen(app, 'shift-none');
  await app.pressControl(t('shifts.past.title'));
  await captureScreen(app, 'shift-past');
}

test('sales and shifts', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await openShift(app);
  await weighProduct(app, TOMATOES, '1.250');
  await weighProduct(app, TOMATOES, '2');
  await payExactCash(app);
  await captureScreen(app, 'sales-receipt');
  await app.getByLabel(t('sales.refund.voidSale')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'sales-receipt-end');
  await app.pressControl(t('sales.receipt.newSale'));
  await showSalesHistory(app);
  await captureRefund(app);
  await app.pressControl(t('sales.history.scan'));
  await captureScreen(app, 'sales-history');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('settings.menu.PrinterSettings'));
  await captureScreen(app, 'sales-printer');
  await app.pressControl(t('common.back'));
  await captureShift(app);
});

test('a retired device', async ({ app }) => {
  const { t } = app;
  const device = await createOnlineDevice();
  const { sale } = sellProduct(device, addProduct(device));
  await runSyncCycle(device);
  await retireOnServer(device);
  await joinStore(app, device.contact);
  await showSalesHistory(app);
  await app.fillField(t('sales.history.search'), sale.invoiceNumber);
  await app.getByLabel(t('sales.history.refundHere')).waitFor();
  await captureScreen(app, 'sales-other-device');
  await app.pressControl(t('common.back'));
  await showCurrentShift(app);
  await app.pressControl(t('shifts.orphaned.title'));
  await app.getByLabel(/^Till 1, /).waitFor();
  await captureScreen(app, 'shift-orphaned');
  await app.pressControl(/^Till 1, /);
  await app.pressKeys('120');
  await captureScreen(app, 'shift-orphaned-count');
  await app.pressControl(t('shifts.close.title'));
  await app.getByLabel(t('common.done')).waitFor();
  await captureScreen(app, 'shift-orphaned-closed');
});

import type { Route } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import { joinStore, setUpNewStore } from '../e2e/flows/account';
import { addProduct, TOMATOES } from '../e2e/flows/catalog';
import { payExactCash, weighProduct } from '../e2e/flows/checkout';
import { openShift } from '../e2e/flows/shifts';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

type ListName = 'FailedRecords' | 'RemoteFailedRecords' | 'FlaggedRecords';

function pushEmptyDocuments(route: Route): Promise<void> {
  const { epoch, records } = route.request().postDataJSON() as Schemas['PushRequest'];
  const corruptRecords = records.map(record => ({ ...record, payload: { ...record.payload, xml: '<Invoice/>' } }));
  return route.continue({ postData: { epoch, records: corruptRecords } });
}

async function sellTomatoes(app: AppPage): Promise<void> {
  await weighProduct(app, TOMATOES, '1.250');
  await payExactCash(app);
  await app.pressControl(app.t('sales.receipt.newSale'));
}

async function showSyncStatus(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.more'));
  await app.pressControl(app.t('settings.menu.SyncStatus'));
}

async function captureList(app: AppPage, list: ListName, name: string): Promise<void> {
  await app.pressControl(new RegExp(`^${app.t(`sync.titles.${list}`)}, `));
  await app.getByLabel(app.t('common.loading')).waitFor({ state: 'hidden' });
  await captureScreen(app, name);
  await app.pressControl(app.t('common.back'));
}

// A new store, so that the corrupt sale stays out of the demo store's screens.
test('sync', async ({ app, openApp }) => {
  const ownerContact = await setUpNewStore(app);
  await addProduct(app);
  await openShift(app);
  await sellTomatoes(app);
  await app.page.route('**/sync/push', pushEmptyDocuments);
  await sellTomatoes(app);
  await showSyncStatus(app);
  await captureList(app, 'FailedRecords', 'sync-failed');
  await captureList(app, 'FlaggedRecords', 'sync-flagged');
  await captureScreen(app, 'sync-status-refused');
  await app.setServerReachable(false);
  await app.pressControl(app.t('sync.syncNow'));
  await captureScreen(app, 'sync-status-offline');

  const otherApp = await openApp();
  await joinStore(otherApp, ownerContact);
  await showSyncStatus(otherApp);
  await captureList(otherApp, 'RemoteFailedRecords', 'sync-remote-failed');
  await captureList(otherApp, 'FailedRecords', 'sync-failed-empty');
  await captureScreen(otherApp, 'sync-status');
});

import { findProduct } from '@/features/catalog/repositories/productRepository';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';
import { waitUntil } from '@/tests/helpers/waitUntil';

import { runSyncCycle } from './syncCycle';
import { startSyncScheduler } from './syncScheduler';

let device: OnlineDevice;
let stopScheduler: () => void;
let enterForeground: () => void;

function waitForCycle(): Promise<void> {
  return new Promise(resolve => device.events.once('syncCompleted', resolve));
}

beforeEach(async () => {
  device = await createOnlineDevice();
  device.platform.app.addForegroundListener = listener => {
    enterForeground = listener;
    return () => undefined;
  };
  stopScheduler = startSyncScheduler(device);
  await waitForCycle();
});

afterEach(() => stopScheduler());

test('the queue drains once the server is reachable again, with no network event', async () => {
  setOnline(device.platform, false);
  sellProduct(device, addProduct(device));
  await waitUntil(() => !device.syncStatus.getState().isOnline);
  setOnline(device.platform, true);
  await waitForCycle();
  expect(countUnsyncedRecords(device.database)).toBe(0);
});

test('an idle device receives a product before its next timed cycle', async () => {
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  const { id } = addProduct(otherDevice);
  await runSyncCycle(otherDevice);
  await waitUntil(() => findProduct(device.database, id) !== undefined, 10_000);
  expect(findProduct(device.database, id)?.price).toBe(8_50);
});

test('a return to the foreground starts a cycle', async () => {
  setOnline(device.platform, false);
  enterForeground();
  await waitUntil(() => !device.syncStatus.getState().isOnline, 10_000);
  expect(device.syncStatus.getState().error).toMatchObject({ reason: 'unreachable' });
});

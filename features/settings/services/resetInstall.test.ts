import { findDevice, getDevice } from '@/features/auth/repositories/deviceRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { findPrivateKey } from '@/features/invoicing/services/signingKey';
import { onboardDevice } from '@/features/onboarding/services/onboardDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { registerDevice } from '@/features/stores/services/registerDevice';
import { applyPullPage } from '@/features/sync/services/applyPullPage';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { readData } from '@/shared/api/client';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { addOnlineMember, createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

import { retireDevice } from './devices';
import { resetInstall } from './resetInstall';

let device: OnlineDevice;

const retireOwnDevice = () => retireDevice(device, getDevice(device.database).id);

beforeEach(async () => {
  device = await createOnlineDevice();
});

test('the sales from before and after a reset all reach the server', async () => {
  const { branchId } = getDevice(device.database);
  const product = addProduct(device);
  sellProduct(device, product, 1000);
  await retireOwnDevice();

  await resetInstall(device, runSyncCycle);
  await registerDevice(device, { branch_id: branchId, label: 'Till 2' });
  await onboardDevice(device, '123456');
  await runSyncCycle(device);
  openShift(device, device.actor, 0);
  const { sale } = sellProduct(device, product, 2000);
  await runSyncCycle(device);

  expect(sale.invoiceNumber).toBe(`${getDevice(device.database).invoicePrefix}-000001`);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  expect(getStockLevel(otherDevice.database, product.id).quantity).toBe(-3000);
});

test('a reset deletes the signing key', async () => {
  const { keyId } = getChain(device.database);
  await retireOwnDevice();
  await resetInstall(device, runSyncCycle);
  expect(findPrivateKey(device.platform, keyId)).toBeUndefined();
});

test('a reset without a connection deletes nothing', async () => {
  sellProduct(device, addProduct(device));
  await retireOwnDevice();
  setOnline(device.platform, false);
  await expect(resetInstall(device, runSyncCycle)).rejects.toThrow('unreachable');
  expect(countUnsyncedRecords(device.database, 'sale')).toBe(1);
});

test('a member whose login the retirement revoked cannot reset the install', async () => {
  const cashier = await addOnlineMember(device, 'cashier');
  await retireOwnDevice();
  await device.session.setActiveUser(cashier.userId);
  await expect(resetInstall(device, runSyncCycle)).rejects.toThrow('did not complete its last sync');
});

test('a device that is not retired cannot be reset', async () => {
  await expect(resetInstall(device, runSyncCycle)).rejects.toThrow('is not retired');
});

test('a pull that was in flight during the reset does not restore the old device', async () => {
  await retireOwnDevice();
  const page = await readData(device.api.GET('/sync/pull'));
  await resetInstall(device, runSyncCycle);
  expect(() => applyPullPage(device, page)).toThrow();
  expect(findDevice(device.database)).toBeUndefined();
});

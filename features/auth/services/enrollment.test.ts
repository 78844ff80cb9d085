import { setMemberActivation, updateMember } from '@/features/stores/services/members';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { hasStoredPin } from '@/shared/session/pins';
import {
  addOnlineBranch,
  addOnlineMember,
  createOnlineDevice,
  type OnlineDevice,
  type OnlineMember,
} from '@/tests/helpers/onlineDevice';
import { addProduct } from '@/tests/helpers/selling';

let device: OnlineDevice;
let otherDevice: OnlineDevice;
let cashier: OnlineMember;

function getCashierCredentials() {
  return {
    hasLogin: Boolean(device.session.findLogin(cashier.userId)),
    hasPin: hasStoredPin(device.platform, cashier.userId),
  };
}

beforeEach(async () => {
  device = await createOnlineDevice();
  otherDevice = await createOnlineDevice({ contact: device.contact });
  cashier = await addOnlineMember(device, 'cashier');
});

test('a pull keeps the login and PIN of an active member', async () => {
  await runSyncCycle(device);
  expect(getCashierCredentials()).toEqual({ hasLogin: true, hasPin: true });
});

test('a pull deletes the login and PIN of a deactivated member', async () => {
  await setMemberActivation(otherDevice, cashier.actorId, false);
  await runSyncCycle(device);
  expect(getCashierCredentials()).toEqual({ hasLogin: false, hasPin: false });
});

test('a pull deletes the login and PIN of a member who moved to another branch', async () => {
  const branchId = await addOnlineBranch(otherDevice);
  await updateMember(otherDevice, cashier.actorId, { name: 'Yousef', role: 'cashier', branch_ids: [branchId] });
  await runSyncCycle(device);
  expect(getCashierCredentials()).toEqual({ hasLogin: false, hasPin: false });
});

test("records upload under another member's login when the active member is deactivated", async () => {
  addProduct(device);
  await device.session.setActiveUser(cashier.userId);
  await setMemberActivation(otherDevice, cashier.actorId, false);
  await runSyncCycle(device);
  expect(countUnsyncedRecords(device.database)).toBe(0);
  expect(getCashierCredentials()).toEqual({ hasLogin: false, hasPin: false });
});

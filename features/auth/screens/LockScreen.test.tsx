import { screen } from '@testing-library/react-native';

import { addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { fetchMembers, inviteMember } from '@/features/stores/services/members';
import { createServiceContext, type ServiceContext } from '@/shared/context/ServiceContext';
import { verifyPin } from '@/shared/session/pins';
import { openMoreEntry, submitSignInForm } from '@/tests/helpers/accountScreens';
import { addOnlineBranch, createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { choosePin, enterPin } from '@/tests/helpers/pins';
import { pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { generateEmailAddress } from '@/tests/helpers/server';

import { getDevice } from '../repositories/deviceRepository';

async function restartApp({ platform }: ServiceContext) {
  await renderApp(await createServiceContext(platform));
}

async function createDeviceWithoutPin() {
  const device = await createOfflineDevice();
  await device.session.deletePin(device.actor.actorId);
  return device;
}

async function signInAsInvitedCashier(device: ServiceContext, branchId = getDevice(device.database).branchId) {
  const contact = generateEmailAddress();
  await inviteMember(device, { contact, name: 'Yousef', role: 'cashier', branch_ids: [branchId] });
  await restartApp(device);
  await pressControl('Another user');
  await submitSignInForm(contact);
}

test('the PIN unlocks the app after a restart, with no connection', async () => {
  await restartApp(await createOfflineDevice());
  await enterPin();
  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});

test('a wrong PIN shows an error', async () => {
  await restartApp(await createOfflineDevice());
  await enterPin('1357');
  expect(await screen.findByText(/Wrong PIN/)).toBeOnTheScreen();
});

test('a retry delay survives a restart', async () => {
  const now = Date.now();
  const device = await createOfflineDevice({ platform: { clock: { getTime: () => now } } });
  for (let index = 0; index < 5; index++) verifyPin(device.platform, device.actor.actorId, '1357');
  await restartApp(device);
  await enterPin();
  expect(screen.getByText('Too many wrong tries. Wait 0:30')).toBeOnTheScreen();
});

test('another member takes over with their own PIN', async () => {
  const device = await createOfflineDevice();
  const cashier = await addOfflineMember(device, 'cashier', 'Yousef');
  device.session.savePin(cashier.actorId, '7391');
  await openMoreEntry(device, 'Lock or switch user');
  await pressControl('Yousef');
  await enterPin('7391');
  await screen.findByLabelText('More');
  expect(device.session.findLogin()?.memberId).toBe(cashier.actorId);
});

test('a restart before a PIN is chosen asks for a new sign-in', async () => {
  await restartApp(await createDeviceWithoutPin());
  expect(await screen.findByLabelText('Send code')).toBeOnTheScreen();
});

test.each([
  ['1234', /easy to guess/],
  ['73917392', /did not match/],
])('entering %s as a new PIN is refused', async (keys, expectedText) => {
  await renderApp(await createDeviceWithoutPin());
  await pressKeys(keys);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('signing in by code replaces a forgotten PIN', async () => {
  const device = await createOnlineDevice();
  await restartApp(device);
  await pressControl('Forgot PIN?');
  await submitSignInForm(device.contact);
  await choosePin('7391');
  await screen.findByLabelText('More');
  expect(verifyPin(device.platform, device.session.findLogin()!.userId, '7391')).toBe(true);
});

test('an invited member accepts while signing in on a registered device', async () => {
  await signInAsInvitedCashier(await createOnlineDevice());
  await pressControl('Join the store');
  await choosePin();
  await pressControl('More');
  expect(await screen.findByText(/^Cashier · /)).toBeOnTheScreen();
});

test('declining an invitation returns to Sign-in', async () => {
  const device = await createOnlineDevice();
  await signInAsInvitedCashier(device);
  await pressControl('Decline');
  await screen.findByLabelText('Back to PIN');
  expect(await fetchMembers(device)).toContainEqual(expect.objectContaining({ name: 'Yousef', status: 'declined' }));
});

test('a member of another branch is refused', async () => {
  const device = await createOnlineDevice();
  await signInAsInvitedCashier(device, await addOnlineBranch(device));
  await pressControl('Join the store');
  expect(await screen.findByText(/a branch that you do not work in/)).toBeOnTheScreen();
});

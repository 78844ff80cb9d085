import { screen, waitFor } from '@testing-library/react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { loadLanguagePreference } from '@/shared/locales/language';
import { verifyPin } from '@/shared/session/pins';
import { Session } from '@/shared/session/Session';
import { openMoreEntry } from '@/tests/helpers/accountScreens';
import { choosePin, enterPin } from '@/tests/helpers/pins';
import { pressControl, renderApp } from '@/tests/helpers/screens';

test.each([
  ['cashier', ['Sales history']],
  ['manager', ['Sales history', 'Tax status', 'Branch address']],
  ['owner', ['Sales history', 'Tax status', 'Staff', 'Audit log']],
] as const)('the %s sees only the entries of their role', async (role, expectedLabels) => {
  await renderApp(await createOfflineDevice({ role }));
  await pressControl('More');
  await screen.findByLabelText('Change PIN');
  const labels = ['Sales history', 'Tax status', 'Branch address', 'Staff', 'Audit log'];
  expect(labels.filter(label => screen.queryByLabelText(label))).toEqual(expectedLabels);
});

test('signing out warns of an unsynced record and keeps it', async () => {
  const device = await createOfflineDevice();
  await openMoreEntry(device, 'Sign out');
  await screen.findByText(/1 record has not synced yet/);
  await pressControl('Sign out');
  await screen.findByLabelText('Send code');
  expect(countUnsyncedRecords(device.database)).toBe(1);
});

test('a member changes their PIN after entering the current one', async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  await openMoreEntry(device, 'Change PIN');
  await enterPin();
  await choosePin('7391');
  await screen.findByText('Your PIN has been changed');
  expect(verifyPin(device.platform, device.actor.actorId, '7391')).toBe(true);
});

test('the reload after choosing Arabic is right-to-left and unlocked', async () => {
  const device = await createOfflineDevice();
  const setRightToLeft = jest.spyOn(device.platform.app, 'setRightToLeft');
  await openMoreEntry(device, 'Language, English');
  await pressControl('العربية');
  await screen.findByLabelText('المزيد');
  expect(setRightToLeft).toHaveBeenCalledWith(true);
  expect((await Session.load(device.platform)).store.getState().isLocked).toBe(false);
});

test("an override can be replaced by the device's language", async () => {
  const device = await createOfflineDevice();
  await openMoreEntry(device, 'Language, English');
  await pressControl('العربية');
  await pressControl('اللغة, العربية');
  await pressControl('حسب لغة الجهاز');
  await screen.findByLabelText('Language, English');
  await waitFor(async () => expect(await loadLanguagePreference(device.platform)).toBe('device'));
});

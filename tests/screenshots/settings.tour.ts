import { choosePin, DEMO_CONTACTS, joinStore, setUpNewStore, signIn } from '../e2e/flows/account';
import { inviteMember, lockApp } from '../e2e/flows/staff';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function captureAfterPress(app: AppPage, label: string | RegExp, name: string): Promise<void> {
  await app.pressControl(label);
  await app.getByLabel(app.t('common.loading')).waitFor({ state: 'hidden' });
  await captureScreen(app, name);
}

async function goBack(app: AppPage, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) await app.pressControl(app.t('common.back'));
}

test('settings', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await captureAfterPress(app, t('common.tabs.more'), 'settings-more');
  await captureAfterPress(app, t('settings.menu.Staff'), 'settings-staff');
  await captureAfterPress(app, new RegExp(`, ${t('common.roles.cashier')} `), 'settings-member');
  await goBack(app, 2);
  await captureAfterPress(app, t('settings.menu.Branches'), 'settings-branches');
  await captureAfterPress(app, /^فرع العليا, /, 'settings-branch');
  await goBack(app, 2);
  await captureAfterPress(app, t('settings.menu.Devices'), 'settings-devices');
  await captureAfterPress(app, new RegExp(`^${t('common.edit')}, `), 'settings-device');
  await goBack(app, 2);
  await captureAfterPress(app, t('settings.menu.StoreDetails'), 'settings-store-details');
  await goBack(app);
  await captureAfterPress(app, t('settings.menu.StoreSettings'), 'settings-store-settings');
  await app.fillField(t('settings.store.receiptFooter'), 'شكرًا لتسوقكم معنا');
  await app.pressControl(t('common.save'));
  await app.getByText(t('settings.saved')).waitFor();
  await app.getByText(t('settings.saved')).waitFor({ state: 'hidden' });
  await captureAfterPress(app, t('settings.menu.AuditLog'), 'settings-audit-log');
  await captureAfterPress(app, new RegExp(`^${t('settings.audit.filters.action.title')}: `), 'settings-audit-filter');
  await captureAfterPress(app, t('settings.audit.actions.sale_voided'), 'settings-audit-voids');
  await goBack(app);
  await captureAfterPress(app, t('settings.menu.ChangePin'), 'settings-change-pin');
  await goBack(app);
  await captureAfterPress(app, new RegExp(`^${t('common.language')}, `), 'settings-language');
  await app.pressControl(t('settings.deviceLanguage'));
  await captureAfterPress(app, t('auth.signOut'), 'settings-sign-out');
});

test('shared device', async ({ app }) => {
  const { t } = app;
  const ownerContact = await setUpNewStore(app);
  const cashierContact = await inviteMember(app, 'يوسف', 'cashier');
  await app.getByText(t('settings.saved')).waitFor({ state: 'hidden' });
  await lockApp(app);
  await app.pressControl(t('auth.lock.addMember'));
  await signIn(app, cashierContact);
  await app.getByLabel(t('auth.invitation.accept')).waitFor();
  await captureScreen(app, 'device-invitation');
  await app.pressControl(t('auth.invitation.accept'));
  await choosePin(app);
  await lockApp(app);
  await app.pressKeys('25');
  await captureScreen(app, 'device-lock');
  await captureAfterPress(app, t('auth.pin.forgot'), 'device-forgotten-pin');

  await app.page.evaluate(() => localStorage.clear());
  await app.page.reload();
  await signIn(app, ownerContact);
  await app.getByLabel(t('auth.recovery.submit')).waitFor();
  await captureScreen(app, 'device-recovery');
  await app.pressControl(t('auth.recovery.submit'));
  await app.getByText(t('stores.retired.title')).waitFor();
  await captureScreen(app, 'device-retired');
});

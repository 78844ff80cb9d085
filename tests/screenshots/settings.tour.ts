import { choosePin, DEMO_CONTACTS, joinStore, setUpNewStore, signIn } from '../e2e/flows/account';
import { addProduct, TOMATOES } from '../e2e/flows/catalog';
import { payExactCash, weighProduct } from '../e2e/flows/checkout';
import { openReceipt, showSalesHistory } from '../e2e/flows/sales';
import { openShift } from '../e2e/flows/shifts';
import { inviteMember, lockApp, switchToNewCashier } from '../e2e/flows/staff';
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
  await app.getByText(t('settings.retired.title')).waitFor();
  await captureScreen(app, 'device-retired');
});

test('manager approval', async ({ app }) => {
  const { t } = app;
  await setUpNewStore(app);
  await addProduct(app);
  await switchToNewCashier(app);
  await openShift(app);
  await weighProduct(app, TOMATOES, '1.250');
  await payExactCash(app);
  await app.pressControl(t('sales.receipt.newSale'));
  await showSalesHistory(app);
  await openReceipt(app, 1);
  await app.pressControl(t('sales.refund.voidSale'));
  await captureAfterPress(app, new RegExp(`^${t('sales.refund.submit')}, `), 'approval-pin');
  await captureAfterPress(app, t('auth.approval.useCode'), 'approval-code');
});

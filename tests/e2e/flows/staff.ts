import type { Role } from '@/shared/session/roles';
import { generateEmailAddress } from '@/tests/helpers/server';

import type { AppPage } from '../support/AppPage';
import { choosePin, enterPin, signIn } from './account';

const CASHIER_NAME = 'Yousef';

/** Invites a member to this device's branch, as the owner. Ends on the More tab, and returns their contact. */
export async function inviteMember(app: AppPage, name: string, role: Role): Promise<string> {
  const { t } = app;
  const contact = generateEmailAddress();
  await app.pressControl(t('common.tabs.more'));
  await app.pressControl(t('settings.menu.Staff'));
  await app.pressControl(t('settings.staff.add'));
  await app.fillField(t('settings.staff.name'), name);
  await app.fillField(t('auth.contact'), contact);
  await app.pressControl(t(`common.roles.${role}`));
  await app.pressControl(t('settings.staff.invite'));
  await app.getByText(t('settings.staff.statuses.invited')).waitFor();
  await app.pressControl(t('common.back'));
  return contact;
}

export async function lockApp(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.more'));
  await app.pressControl(app.t('auth.lock.action'));
}

/** Invites a cashier, who signs in on the same device. Ends on their Checkout, and returns their contact. */
export async function switchToNewCashier(app: AppPage): Promise<string> {
  const contact = await inviteMember(app, CASHIER_NAME, 'cashier');
  await lockApp(app);
  await app.pressControl(app.t('auth.lock.addMember'));
  await signIn(app, contact);
  await app.pressControl(app.t('auth.invitation.accept'));
  await choosePin(app);
  return contact;
}

export async function switchMember(app: AppPage, name: string): Promise<void> {
  await lockApp(app);
  await app.pressControl(name);
  await enterPin(app);
}

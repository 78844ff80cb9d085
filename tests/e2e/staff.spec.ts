import { expect } from '@playwright/test';

import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';

import { enterPin, setUpNewStore } from './flows/account';
import { switchMember, switchToNewCashier } from './flows/staff';
import { test } from './support/fixtures';

test('an invited cashier and the owner share a device, with no connection', async ({ app }) => {
  await setUpNewStore(app);
  await switchToNewCashier(app);
  await app.getByLabel('More').waitFor();
  await app.setServerReachable(false);

  await app.page.reload();
  await enterPin(app);
  await app.pressControl('More');
  await expect(app.getByLabel('Change PIN')).toBeVisible();
  await expect(app.getByLabel('Staff')).toBeHidden();

  await switchMember(app, SAMPLE_SETUP.owner_name);
  await app.pressControl('More');
  await expect(app.getByLabel('Staff')).toBeVisible();
});

import { expect } from '@playwright/test';

import { setUpNewStore } from './flows/account';
import { correctAddress, makeRejectedSale } from './flows/tax';
import { test } from './support/fixtures';

const REJECTION_MESSAGE = /The seller address does not match/;

test('acceptance 12: a rejected sale shows the message, and is reported only after a fix', async ({ app }) => {
  await setUpNewStore(app);
  await makeRejectedSale(app);
  await expect(app.getByText(REJECTION_MESSAGE)).toBeVisible();
  await app.pressControl(app.t('sales.rejection.fix'));

  // Offline, the pending state lasts long enough to tell the second rejection from the first.
  await app.setServerReachable(false);
  await app.pressControl('Resubmit');
  await expect(app.getByText('Pending')).toBeVisible();
  await app.setServerReachable(true);
  await expect(app.getByText('Rejected')).toBeVisible();
  await expect(app.getByText(REJECTION_MESSAGE)).toBeVisible();

  await correctAddress(app);
  await app.pressControl('Resubmit');
  await app.pressControl('Done');
  await expect(app.getByText('Reported to ZATCA')).toBeVisible();
});

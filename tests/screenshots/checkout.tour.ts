import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { TOMATOES } from '../e2e/flows/catalog';
import { pressQuickKey } from '../e2e/flows/checkout';
import { openShift } from '../e2e/flows/shifts';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('checkout', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await openShift(app);
  await pressQuickKey(app, TOMATOES);
  await app.pressKeys('1.250');
  await captureScreen(app, 'checkout-weight-pad');
  await app.pressControl(new RegExp(`^${t('common.add')}, `));
  await captureScreen(app, 'checkout-grid');
  await app.pressControl(t('checkout.pay'));
  await app.pressKeys('50');
  await captureScreen(app, 'checkout-payment');
  await app.pressControl(t('common.confirm'));
  await captureScreen(app, 'checkout-receipt');
});

import { choosePin, createStore, enterCode, requestCode } from '../e2e/flows/account';
import { test } from '../e2e/support/fixtures';
import { generateEmailAddress } from '../helpers/server';
import { captureScreen } from './captureScreen';

test('account', async ({ app }) => {
  const { t } = app;
  const contact = generateEmailAddress();
  await app.getByLabel(t('auth.contact')).waitFor();
  await captureScreen(app, 'account-sign-in');
  await requestCode(app, contact);
  await captureScreen(app, 'account-code');
  await enterCode(app, contact);
  await app.pressControl(t('stores.setup.submit'));
  await captureScreen(app, 'account-store-setup');
  await createStore(app);
  await app.getByLabel(t('stores.device.label')).waitFor();
  await captureScreen(app, 'account-device-pick');
  await app.pressControl(t('stores.device.submit'));
  await app.getByText(t('auth.pin.choose')).waitFor();
  await captureScreen(app, 'account-choose-pin');
  await choosePin(app);
  await app.getByLabel(t('onboarding.otp')).waitFor();
  await captureScreen(app, 'account-onboarding');
  await app.page.evaluate(() => localStorage.setItem('session', 'invalid JSON'));
  await app.page.reload();
  await app.getByText(new RegExp(t('common.crash.title'))).waitFor();
  await captureScreen(app, 'crash');
});

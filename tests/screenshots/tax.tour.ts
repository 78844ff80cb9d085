import { HOUR_MS } from '@/shared/utils/dates';

import { setUpNewStore } from '../e2e/flows/account';
import { payExactCash, weighProduct } from '../e2e/flows/checkout';
import { correctAddress, makeRejectedSale, REJECTED_PRODUCT } from '../e2e/flows/tax';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

// A new store, because the correction would change the address on every other tour's receipts.
test('tax', async ({ app }) => {
  const { t } = app;
  const openRow = (title: string) => app.pressControl(new RegExp(`^${title}`));
  const goBack = () => app.pressControl(t('common.back'));
  await setUpNewStore(app);
  await makeRejectedSale(app);
  for (const state of ['rejected', 'rejected', 'reported'] as const) {
    await app.pressControl(t('sales.receipt.newSale'));
    await weighProduct(app, REJECTED_PRODUCT, state === 'rejected' ? '1.000' : '2.000');
    await payExactCash(app);
    await app.getByText(t(`sales.delivery.${state}`)).waitFor();
  }
  await app.pressControl(t('sales.receipt.newSale'));
  await app.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await app.page.evaluate(() => dispatchEvent(new Event('focus')));
  await app.getByLabel(t('onboarding.clock.title')).waitFor();
  await captureScreen(app, 'tax-banners');
  await app.pressControl(t('onboarding.clock.title'));
  await captureScreen(app, 'tax-clock');
  await app.pressControl(t('onboarding.clock.confirm'));

  await app.pressControl(t('onboarding.alerts.rejected'));
  await captureScreen(app, 'tax-status');
  await openRow(t('onboarding.categories.rejected'));
  await captureScreen(app, 'tax-documents');
  await app.pressControl(/-000001, /);
  await captureScreen(app, 'tax-rejected');
  await correctAddress(app);
  await app.pressControl(t('onboarding.document.resubmit'));
  await app.pressControl(t('common.done'));
  await goBack();
  await openRow(t('onboarding.renewal.title'));
  await captureScreen(app, 'tax-renewal');
  await goBack();
  await openRow(t('onboarding.archive.title'));
  await captureScreen(app, 'tax-archive');
  await goBack();
  await app.setServerReachable(false);
  await app.getByText(t('onboarding.status.offline')).waitFor();
  await captureScreen(app, 'tax-status-offline');
});

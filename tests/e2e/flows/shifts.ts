import type { AppPage } from '../support/AppPage';

export async function openShift(app: AppPage, openingCash = '100'): Promise<void> {
  await app.pressControl(app.t('common.tabs.checkout'));
  await app.pressControl(app.t('shifts.open.title'));
  await app.pressKeys(openingCash);
  await app.pressControl(app.t('shifts.open.submit'));
}

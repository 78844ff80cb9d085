import type { AppPage } from '../support/AppPage';

export async function openShift(app: AppPage, openingCash = '100'): Promise<void> {
  await app.pressControl(app.t('common.tabs.checkout'));
  await app.pressControl(app.t('shifts.open.title'));
  await app.pressKeys(openingCash);
  await app.pressControl(app.t('shifts.open.submit'));
}

export async function showCurrentShift(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.more'));
  await app.pressControl(new RegExp(`^${app.t('settings.menu.CurrentShift')}`));
}

/** Goes from the Shift screen to the summary of the closed shift. */
export async function closeShift(app: AppPage, countedCash: string): Promise<void> {
  await app.pressControl(app.t('shifts.close.title'));
  await app.pressKeys(countedCash);
  await app.pressControl(app.t('shifts.close.submit'));
  await app.pressControl(app.t('common.confirm'));
}

import type { AppPage } from '../support/AppPage';

export async function showSalesHistory(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.more'));
  await app.pressControl(app.t('settings.menu.SalesHistory'));
}

/** Opens the receipt with the serial number `serial` from the sales history. */
export async function openReceipt(app: AppPage, serial: number): Promise<void> {
  await app.pressControl(new RegExp(`^\\w+-0*${serial}, `));
}

import { type BilingualName, getPrimaryName } from '@/shared/locales/names';
import { sizes } from '@/shared/theme/tokens';

import type { AppPage } from '../support/AppPage';

export async function pressQuickKey(app: AppPage, product: BilingualName): Promise<void> {
  const name = getPrimaryName(product, app.language).replace(/[()]/g, '\\$&');
  await app.pressControl(new RegExp(`^${name}, [\\d.,]+ / `));
}

export async function weighProduct(app: AppPage, product: BilingualName, weight: string): Promise<void> {
  await pressQuickKey(app, product);
  await app.pressKeys(weight);
  await app.pressControl(new RegExp(`^${app.t('common.add')}, `));
}

export async function payExactCash(app: AppPage): Promise<void> {
  const isTablet = app.page.viewportSize()!.width >= sizes.wideLayout;
  await app.pressControl(app.t(isTablet ? 'common.paymentMethods.cash' : 'checkout.pay'));
  await app.pressControl(app.t('common.confirm'));
}

/** Types `code` and Enter into whatever has the focus, as a keyboard-type scanner does. */
export async function scanCode({ page }: AppPage, code: string): Promise<void> {
  await page.locator('input:focus').waitFor();
  await page.keyboard.type(`${code}\n`);
}

/** Goes from the grid to the payment screen and enters both amounts, without confirming. */
export async function enterSplitPayment(app: AppPage, cashAmount: string, cardAmount: string): Promise<void> {
  await app.pressControl(app.t('checkout.pay'));
  await app.pressControl(app.t('checkout.split'));
  await app.pressKeys(cashAmount);
  await app.pressControl(`${app.t('common.paymentMethods.card')}: 0.00`);
  await app.pressKeys(cardAmount);
}

export async function openLabelLayouts(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.more'));
  await app.pressControl(new RegExp(`^${app.t('scanning.layouts.title')}`));
}

export async function openLayoutSheet(app: AppPage, prefix: string): Promise<void> {
  await app.pressControl(new RegExp(`^${app.t('scanning.layouts.prefixTitle', { prefix })}, `));
}

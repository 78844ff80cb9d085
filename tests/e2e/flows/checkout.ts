import { type BilingualName, getPrimaryName } from '@/shared/locales/names';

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
  await app.pressControl(app.t('checkout.pay'));
  await app.pressControl(app.t('common.confirm'));
}

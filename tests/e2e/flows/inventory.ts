import type { Schemas } from '@/shared/api/types';
import { type BilingualName, getPrimaryName } from '@/shared/locales/names';

import type { AppPage } from '../support/AppPage';

/** Matches the label `text`, alone or followed by a row's or button's details. */
export function matchLabel(text: string): RegExp {
  return new RegExp(`^${text.replace(/[()]/g, '\\$&')}($|, )`);
}

/** The tab's label includes its badge. */
export async function openStockTab(app: AppPage): Promise<void> {
  await app.pressControl(matchLabel(app.t('common.tabs.stock')));
}

export async function pressProductRow(app: AppPage, product: BilingualName): Promise<void> {
  await app.pressControl(matchLabel(getPrimaryName(product, app.language)));
}

export async function openProductStock(app: AppPage, product: BilingualName): Promise<void> {
  await openStockTab(app);
  await app.getByLabel(app.t('inventory.tasks.waste')).waitFor();
  await pressProductRow(app, product);
}

/** Like the flows below, it starts on any tab and ends on the Stock tab. */
export async function setReorderLevel(app: AppPage, product: BilingualName, quantity: string): Promise<void> {
  await openProductStock(app, product);
  await app.pressControl(matchLabel(app.t('inventory.reorderLevel')));
  await app.pressKeys(quantity);
  await app.pressControl(app.t('common.save'));
  await app.pressControl(app.t('common.back'));
}

export async function countStock(app: AppPage, product: BilingualName, quantity: string): Promise<void> {
  const { t } = app;
  await openStockTab(app);
  await app.pressControl(t('inventory.tasks.count'));
  await app.pressControl(t('inventory.count.start'));
  await pressProductRow(app, product);
  await app.pressKeys(quantity);
  await app.pressControl(t('common.save'));
  await app.pressControl(matchLabel(t('inventory.count.review')));
  await app.pressControl(t('inventory.count.submit'));
}

export async function recordWaste(
  app: AppPage,
  product: BilingualName,
  quantity: string,
  reason: Schemas['WasteReason'] = 'spoiled'
): Promise<void> {
  const { t } = app;
  await openStockTab(app);
  await app.pressControl(t('inventory.tasks.waste'));
  await pressProductRow(app, product);
  await app.pressKeys(quantity);
  await app.pressControl(t(`inventory.waste.reasons.${reason}`));
  await app.pressControl(matchLabel(t('inventory.waste.submit')));
  await app.getByLabel(t('inventory.waste.undo')).waitFor();
  await app.pressControl(t('common.back'));
}

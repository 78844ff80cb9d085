import { type BilingualName, getPrimaryName } from '@/shared/locales/names';

import type { AppPage } from '../support/AppPage';

export interface PurchaseLineInput {
  product: BilingualName;
  quantity: string;
  unitCost: string;
}

export async function openPurchases(app: AppPage): Promise<void> {
  await app.pressControl(new RegExp(`^${app.t('common.tabs.stock')}(,|$)`));
  await app.pressControl(app.t('purchasing.title'));
}

/** Goes from Purchases to the product list of a new draft. */
export async function startPurchase(app: AppPage, supplierName?: string): Promise<void> {
  await app.pressControl(app.t('purchasing.new'));
  await app.pressControl(supplierName ?? app.t('purchasing.suppliers.skip'));
}

/** Presses the control whose label is `title` followed by details. */
export function pressByTitle(app: AppPage, title: string): Promise<void> {
  return app.pressControl(new RegExp(`^${title.replace(/[()]/g, '\\$&')}, `));
}

/** Types each of `texts` into consecutive fields of the line sheet. */
export async function fillLineFields(app: AppPage, ...texts: string[]): Promise<void> {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await app.pressControl(app.t('purchasing.line.next'));
    await app.pressKeys(text);
  }
}

export async function addPurchaseLine(app: AppPage, { product, quantity, unitCost }: PurchaseLineInput): Promise<void> {
  await pressByTitle(app, getPrimaryName(product, app.language));
  await fillLineFields(app, quantity, unitCost);
  await pressByTitle(app, app.t('common.add'));
}

/** Goes from a draft to Today's prices. */
export async function receiveDraft(app: AppPage): Promise<void> {
  await pressByTitle(app, app.t('purchasing.receipt.action'));
  await app.pressControl(app.t('purchasing.receipt.confirm'));
}

/** Receives `lines` without VAT. Starts on any tab and ends on the Stock tab. */
export async function receivePurchase(app: AppPage, ...lines: PurchaseLineInput[]): Promise<void> {
  await openPurchases(app);
  await startPurchase(app);
  for (const line of lines) await addPurchaseLine(app, line);
  await pressByTitle(app, app.t('purchasing.draft.review'));
  await receiveDraft(app);
  await app.pressControl(app.t('common.done'));
  await app.pressControl(app.t('common.back'));
}

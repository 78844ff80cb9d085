import type { BilingualName } from '@/shared/locales/names';

import type { AppPage } from '../support/AppPage';
import { matchLabel, openStockTab, pressProductRow } from './inventory';

export interface PurchaseLineInput {
  product: BilingualName;
  quantity: string;
  unitCost: string;
}

export async function openPurchases(app: AppPage): Promise<void> {
  await openStockTab(app);
  await app.pressControl(app.t('purchasing.title'));
}

/** Goes from Purchases to the product list of a new draft. */
export async function startPurchase(app: AppPage, supplierName?: string): Promise<void> {
  await app.pressControl(app.t('purchasing.new'));
  await app.pressControl(supplierName ?? app.t('purchasing.suppliers.skip'));
}

/** Types each of `texts` into consecutive fields of the line sheet. */
export async function fillLineFields(app: AppPage, ...texts: string[]): Promise<void> {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await app.pressControl(app.t('purchasing.line.next'));
    await app.pressKeys(text);
  }
}

async function addPurchaseLine(app: AppPage, { product, quantity, unitCost }: PurchaseLineInput): Promise<void> {
  await pressProductRow(app, product);
  await fillLineFields(app, quantity, unitCost);
  await app.pressControl(matchLabel(app.t('common.add')));
}

/** Goes from a draft to Today's prices. */
export async function receiveDraft(app: AppPage): Promise<void> {
  await app.pressControl(matchLabel(app.t('purchasing.receipt.action')));
  await app.pressControl(app.t('purchasing.receipt.confirm'));
}

/** Receives `lines` without VAT. Starts on any tab and ends on the Stock tab. */
export async function receivePurchase(app: AppPage, ...lines: PurchaseLineInput[]): Promise<void> {
  await openPurchases(app);
  await startPurchase(app);
  for (const line of lines) await addPurchaseLine(app, line);
  await app.pressControl(matchLabel(app.t('purchasing.draft.review')));
  await receiveDraft(app);
  await app.pressControl(app.t('common.done'));
  await app.pressControl(app.t('common.back'));
}

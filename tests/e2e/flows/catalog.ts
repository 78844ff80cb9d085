import { type BilingualName, getPrimaryName, getSecondaryName } from '@/shared/locales/names';

import type { AppPage } from '../support/AppPage';

export const TOMATOES = { nameAr: 'طماطم', nameEn: 'Tomatoes', price: '8.50' };

export async function addProduct(app: AppPage, { nameAr, nameEn, price } = TOMATOES): Promise<void> {
  const { t } = app;
  await app.pressControl(t('common.tabs.products'));
  await app.pressControl(t('catalog.addProduct'));
  await app.fillField(t('catalog.nameAr'), nameAr);
  await app.fillField(t('catalog.nameEn'), nameEn);
  await app.fillField(t('catalog.price'), price);
  await app.pressControl(t('common.save'));
}

export async function openPriceSheet(app: AppPage, product = TOMATOES): Promise<void> {
  await app.pressControl(app.t('common.tabs.products'));
  await app.pressControl(
    app.t('catalog.priceOf', { name: getPrimaryName(product, app.language), price: product.price })
  );
}

export async function changePrice(app: AppPage, product: typeof TOMATOES, newPrice: string): Promise<void> {
  await openPriceSheet(app, product);
  await app.pressKeys(newPrice);
  await app.pressControl(app.t('catalog.priceSheet.save'));
}

export async function openProductForm(app: AppPage, product: BilingualName): Promise<void> {
  await app.pressControl(app.t('common.tabs.products'));
  await app.pressControl(`${getPrimaryName(product, app.language)}, ${getSecondaryName(product, app.language)}`);
}

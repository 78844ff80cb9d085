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

import type { AppPage } from '../support/AppPage';
import { addProduct } from './catalog';
import { payExactCash, weighProduct } from './checkout';
import { openShift } from './shifts';

/** The fake ZATCA rejects a total that ends in .13. */
export const REJECTED_PRODUCT = { nameAr: 'خيار', nameEn: 'Cucumbers', price: '5.13' };

/** Goes from the Checkout of a new store to the receipt of a rejected sale. */
export async function makeRejectedSale(app: AppPage): Promise<void> {
  await addProduct(app, REJECTED_PRODUCT);
  await openShift(app);
  await weighProduct(app, REJECTED_PRODUCT, '1.000');
  await payExactCash(app);
  await app.getByText(app.t('sales.delivery.rejected')).waitFor();
}

export async function correctAddress(app: AppPage): Promise<void> {
  await app.pressControl(new RegExp(`^${app.t('onboarding.corrections.address')}`));
  await app.fillField(app.t('stores.street'), 'شارع التحلية');
  await app.pressControl(app.t('common.save'));
}

import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { TOMATOES } from '../e2e/flows/catalog';
import { openLabelLayouts, openLayoutSheet, pressQuickKey, scanCode } from '../e2e/flows/checkout';
import { openShift } from '../e2e/flows/shifts';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function captureWeightPad(app: AppPage): Promise<void> {
  const { t } = app;
  const addButton = new RegExp(`^${t('common.add')}, `);
  await pressQuickKey(app, TOMATOES);
  await app.pressControl(t('checkout.quantity.amount'));
  await app.pressKeys('10');
  await captureScreen(app, 'checkout-by-amount');
  await app.pressControl(t('checkout.quantity.weight'));
  await app.pressControl(t('checkout.quantity.tare'));
  await captureScreen(app, 'checkout-tare');
  await app.pressControl(t('checkout.quantity.noTare'));
  await app.pressKeys('125');
  await app.pressControl(addButton);
  await captureScreen(app, 'checkout-implausible-weight');
  await app.pressControl(t('checkout.quantity.correctWeight', { weight: '0.125' }));
  await app.pressKeys('1.250');
  await captureScreen(app, 'checkout-weight-pad');
  await app.pressControl(addButton);
}

async function captureGrid(app: AppPage): Promise<void> {
  const { t } = app;
  await app.pressControl(t('scanning.camera.open'));
  for (const code of ['2000124020000', '6281000000001', '2000127008400']) await scanCode(app, code);
  await captureScreen(app, 'checkout-scanning');
  await app.pressControl(t('checkout.scan.dismiss'));
  await app.pressControl(t('scanning.camera.close'));
  await app.fillField(t('checkout.search.placeholder'), 'طماط');
  await captureScreen(app, 'checkout-search');
  await app.pressControl(t('common.clearSearch'));
}

async function captureCart(app: AppPage): Promise<void> {
  const { t } = app;
  const cartBar = app.getByLabel(t('checkout.openCart'));
  if (await cartBar.isVisible()) await cartBar.click();
  await app.pressControl(/, 1\.250 × /);
  await captureScreen(app, 'checkout-edit-line');
  await app.pressControl(t('checkout.discount.addToLine'));
  await app.pressControl('10%');
  await captureScreen(app, 'checkout-discount');
  await app.pressControl(new RegExp(`^${t('checkout.discount.apply')}, `));
  await captureScreen(app, 'checkout-cart');
  await app.pressControl(t('checkout.held.hold'));
  await scanCode(app, '2000125030000');
  await app.pressControl(t('checkout.held.open', { cartCount: 1 }));
  await captureScreen(app, 'checkout-held-carts');
  await app.pressControl(new RegExp(`, ${t('common.itemCount', { count: 3 })} · `));
  await app.getByText(/: 3\.000 /).waitFor({ state: 'hidden' });
  await captureScreen(app, 'checkout-grid');
}

async function capturePayment(app: AppPage): Promise<void> {
  const { t } = app;
  const payButton = app.getByLabel(new RegExp(`^(${t('checkout.pay')}|${t('common.paymentMethods.cash')})$`));
  await payButton.click();
  await app.pressControl(t('checkout.split'));
  await app.pressKeys('20');
  await captureScreen(app, 'checkout-payment-split');
  await app.pressControl(t('common.paymentMethods.card'));
  await captureScreen(app, 'checkout-payment-card');
  await app.pressControl(t('common.paymentMethods.cash'));
  await app.pressControl(t('checkout.cashSuggestion', { amount: 50 }));
  await captureScreen(app, 'checkout-payment');
  await app.pressControl(t('common.confirm'));
  await captureScreen(app, 'checkout-receipt');
  await app.pressControl(t('sales.receipt.newSale'));
}

async function captureLabelLayouts(app: AppPage): Promise<void> {
  await openLabelLayouts(app);
  await scanCode(app, '2000123012504');
  await captureScreen(app, 'checkout-label-layouts');
  await openLayoutSheet(app, '20');
  await captureScreen(app, 'checkout-label-layout');
}

test('checkout', async ({ app }) => {
  await joinStore(app, DEMO_CONTACTS.owner);
  await openShift(app);
  await captureWeightPad(app);
  await captureGrid(app);
  await captureCart(app);
  await capturePayment(app);
  await captureLabelLayouts(app);
});

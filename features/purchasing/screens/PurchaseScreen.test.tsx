import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { addDraft, buildLine, buyProduct } from '@/tests/helpers/purchasing';
import { fillField, pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

import { getPurchase } from '../repositories/purchaseRepository';

let device: ActiveDevice;
let product: Product;

beforeEach(async () => {
  device = await createOfflineDevice();
  product = addProduct(device);
});

async function openPurchases() {
  await renderApp(device);
  await pressControl(/^Stock(,|$)/);
  await pressControl('Purchases');
}

async function startPurchase() {
  await openPurchases();
  await pressControl('New purchase');
  await pressControl('Without a supplier');
}

async function receiveDraft() {
  await pressControl(/^Receive, /);
  await pressControl('Add to stock');
  await screen.findByLabelText('Next item');
}

test("cartons are received by net weight and lead to Today's prices for those items", async () => {
  addProduct(device, { nameAr: 'خيار', nameEn: 'Cucumbers' });
  await startPurchase();
  await pressControl(/^Tomatoes, /);
  await pressControl('By carton');
  for (const text of ['10', '18', '68.4']) {
    await pressKeys(text);
    await pressControl('Next');
  }
  await pressControl('Add, 180.00');
  await pressControl('Review, SAR 180.00');
  await receiveDraft();

  expect(screen.getByLabelText(/^Tomatoes, 8\.50, Cost 2\.63/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cucumbers, 8.50, No cost yet')).not.toBeOnTheScreen();
});

test('a product bought before takes three taps', async () => {
  buyProduct(device, product, { cartonCount: 10, price: 18_00, quantity: 68_400 });
  await startPurchase();
  await pressControl(/^Tomatoes, /);
  await pressKeys('5');
  await pressControl('Add, 90.00');
  await pressControl('Review, SAR 90.00');
  expect(await screen.findByText('5 cartons × 18.00 · 34.200 kg')).toBeOnTheScreen();
});

test('a new draft left empty is deleted', async () => {
  await startPurchase();
  await pressControl(/^Review, /);
  await pressControl('Back');
  expect(await screen.findByText('No recent purchases')).toBeOnTheScreen();
});

test('a supplier can be added without leaving the draft', async () => {
  addDraft(device, [buildLine(product)]);
  await openPurchases();
  await pressControl(/Draft/);
  await pressControl('Supplier, No supplier');
  await pressControl('New supplier');
  await fillField('Supplier name', 'Abu Fahd');
  await pressControl('Save');
  expect(await screen.findByLabelText('Supplier, Abu Fahd')).toBeOnTheScreen();
});

test('the invoice number and the VAT mode are saved at once', async () => {
  const { id } = addDraft(device, [buildLine(product)]);
  await openPurchases();
  await pressControl(/Draft/);
  await pressControl('On top');
  await screen.findByLabelText('Receive, SAR 23.00');
  await pressControl(/^Invoice number, /);
  await fillField('Invoice number', 'A-17');
  await pressControl('Save');
  await waitFor(() =>
    expect(getPurchase(device.database, id)).toMatchObject({ invoiceNumber: 'A-17', vatMode: 'exclusive' })
  );
});

test('the removal of a line can be undone', async () => {
  addDraft(device, [buildLine(product)]);
  await openPurchases();
  await pressControl(/Draft/);
  await pressControl(/^Tomatoes, /);
  await pressControl('Remove item');
  await screen.findByText(/^Add the items you bought/);
  await fireEvent.press(screen.getByText('Undo'));
  expect(await screen.findByText('10.000 kg × 2.00')).toBeOnTheScreen();
});

test('a draft is deleted after a confirmation', async () => {
  addDraft(device, [buildLine(product)]);
  await openPurchases();
  await pressControl(/Draft/);
  await pressControl('Delete draft');
  await pressControl('Delete');
  expect(await screen.findByText('No recent purchases')).toBeOnTheScreen();
});

test('a mistyped purchase is reversed and received again at the right cost', async () => {
  buyProduct(device, product, { price: 20_00 });
  await openPurchases();
  await pressControl(/^No supplier, .*200\.00$/);
  await pressControl('Reverse purchase');
  await pressControl('Reverse');
  await pressControl('Correct this purchase');
  await pressControl(/^Tomatoes, 10\.000 kg × /);
  await pressControl('Price per kg: 20.00');
  await pressKeys('2');
  await pressControl('Save, 20.00');
  await screen.findByText('10.000 kg × 2.00');
  await receiveDraft();
  expect(getStockLevel(device.database, product.id)).toMatchObject({ quantity: 10_000, averageCost: 2_00 });
});

test('the buying list drafts only the ticked items', async () => {
  addProduct(device, { nameAr: 'خيار', nameEn: 'Cucumbers', reorderLevel: 4000 });
  addProduct(device, { nameAr: 'بصل', nameEn: 'Onions', reorderLevel: 9000 });
  await openPurchases();
  await pressControl("Tomorrow's buying list");
  await pressControl(/^Onions, 9\.000 kg/);
  await pressControl('Create draft, 1 item');
  expect(await screen.findByText(/no price yet$/)).toHaveTextContent('4.000 kg · no price yet');
});

test('older purchases ask for a connection when offline', async () => {
  await openPurchases();
  await pressControl('Older purchases');
  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

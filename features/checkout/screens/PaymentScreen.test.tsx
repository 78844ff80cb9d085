import { act, screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { findSale } from '@/features/sales/repositories/saleRepository';
import { addToCart } from '@/features/sales/services/cartEditing';
import { fillField, pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

let device: ActiveDevice;
let cartId: string;

async function confirmSale() {
  await pressControl('Confirm');
  await screen.findByText('Sale complete');
  return findSale(device.database, cartId)!;
}

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  cartId = addToCart(device, addProduct(device, { price: 29_47 }), 1000).id;
  await renderApp(device);
  await pressControl('Pay');
});

test('a suggested note shows the change and is recorded as tendered', async () => {
  await pressControl('Received SAR 50');
  expect(screen.getByLabelText('Change: 20.53')).toBeOnTheScreen();
  expect((await confirmSale()).payments).toMatchObject([{ method: 'cash', amount: 29_47, tendered: 50_00 }]);
});

test('cash below the total disables Confirm', async () => {
  await pressKeys('20');
  expect(screen.getByLabelText('Remaining: 9.47')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('a card payment records its reference and ignores cash typed earlier', async () => {
  await pressKeys('20');
  await pressControl('Card');
  await fillField('Card reference (optional)', '884213');
  expect((await confirmSale()).payments).toMatchObject([{ method: 'card', amount: 29_47, cardReference: '884213' }]);
});

test('a split pays the remainder by card in one tap', async () => {
  await pressControl('Split');
  await pressKeys('20');
  await pressControl('Rest by card');
  expect((await confirmSale()).payments).toMatchObject([
    { method: 'cash', amount: 20_00 },
    { method: 'card', amount: 9_47 },
  ]);
});

test('a card amount above the total is explained and disables Confirm', async () => {
  await pressControl('Split');
  await pressControl('Card: 0.00');
  await pressKeys('30');
  expect(screen.getByText('The card amount is more than the total')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('rounding down is recorded as a cart discount', async () => {
  await pressControl('Round down to 29.00');
  await screen.findByLabelText('Undo rounding of 0.47');
  expect(await confirmSale()).toMatchObject({ discount: 47, total: 29_00 });
});

test('a double tap on Confirm makes one sale and shows no error', async () => {
  const { onClick } = (await screen.findByLabelText('Confirm')).props as { onClick: () => void };
  await act(() => {
    onClick();
    onClick();
  });
  await screen.findByText('Sale complete');
  expect(getChain(device.database)).toMatchObject({ lastIcv: 1, lastInvoiceSerial: 1 });
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { findActiveCart, listHeldCarts } from '@/features/sales/repositories/cartRepository';
import { addToCart } from '@/features/sales/services/cartEditing';
import { products } from '@/shared/database/schema/catalog';
import { approveWithPin } from '@/tests/helpers/pins';
import { pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

const TOMATOES_LINE = 'Tomatoes, 2.000 × 8.50, 17.00';

let device: ActiveDevice;

async function applyCartDiscount(percentLabel: string) {
  await pressControl('Discount');
  await pressControl(percentLabel);
  await pressControl(/^Apply discount/);
}

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  await addOfflineMember(device, 'manager');
  addToCart(device, addProduct(device), 2000);
  addToCart(device, addProduct(device, { nameAr: 'نعناع', nameEn: 'Mint', sellMode: 'unit', price: 1_50 }), 2000);
  await renderApp(device);
  await pressControl('Open cart');
});

test('a line is edited on the weight pad', async () => {
  await pressControl(TOMATOES_LINE);
  await pressKeys('0.35');
  await pressControl('Save, SAR 2.98');
  expect(await screen.findByLabelText('Tomatoes, 0.350 × 8.50, 2.98')).toBeOnTheScreen();
});

test('a removed line can be restored', async () => {
  await pressControl('Remove Tomatoes');
  await screen.findByLabelText('Total: SAR 3.00');
  await fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByLabelText(TOMATOES_LINE)).toBeOnTheScreen();
});

test('clearing the cart waits for a confirmation', async () => {
  await pressControl('Clear cart');
  await screen.findByText('Clear this cart?');
  expect(findActiveCart(device.database)).toBeDefined();
  await pressControl('Clear cart');
  expect(findActiveCart(device.database)).toBeUndefined();
});

describe('discounts', () => {
  test('a line discount within the limit applies at once', async () => {
    await pressControl(TOMATOES_LINE);
    await pressControl('Discount this item');
    await pressKeys('1');
    await pressControl('Apply discount, SAR 1.00');
    expect(await screen.findByLabelText('Tomatoes, 2.000 × 8.50, Discount 1.00, 16.00')).toBeOnTheScreen();
  });

  test('a cart discount can be removed', async () => {
    await applyCartDiscount('10%');
    await screen.findByLabelText('Total: SAR 18.00');
    await pressControl('Discount');
    await pressControl('Remove discount');
    expect(await screen.findByLabelText('Total: SAR 20.00')).toBeOnTheScreen();
  });

  test('a discount above the total cannot be applied', async () => {
    await pressControl('Discount');
    await pressKeys('21');
    expect(screen.getByText('The discount is more than the amount')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Apply discount/)).toBeDisabled();
  });

  test('a cancelled approval leaves the cart without the discount', async () => {
    await applyCartDiscount('20%');
    await screen.findByText("A discount of 4.00 on 20.00 needs a manager's approval");
    await pressControl('Cancel');
    await screen.findByLabelText('Total: SAR 20.00');
    expect(findActiveCart(device.database)?.discount).toBe(0);
  });

  test('an approved discount is paid with no second approval', async () => {
    await applyCartDiscount('20%');
    await approveWithPin();
    await screen.findByLabelText('Total: SAR 16.00');
    await pressControl('Cash');
    await pressControl('Confirm');
    expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  });

  test('removing a line after the approval asks again at Confirm', async () => {
    await applyCartDiscount('20%');
    await approveWithPin();
    await screen.findByLabelText('Total: SAR 16.00');
    await pressControl('Remove Mint');
    await pressControl('Cash');
    await pressControl('Confirm');
    await screen.findByText("A discount of 3.40 on 17.00 needs a manager's approval");
    await approveWithPin();
    expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  });
});

describe('a held cart', () => {
  beforeEach(async () => {
    await pressControl('Hold');
    await pressControl('Held carts: 1');
  });

  test('resumes with its total', async () => {
    await pressControl(/^Tomatoes · Mint/);
    expect(await screen.findByHintText('2 items, SAR 20.00')).toBeOnTheScreen();
  });

  test('shows the prices that changed when it resumes', async () => {
    await act(() => device.database.update(products).set({ price: 9_00 }).run());
    await pressControl(/^Tomatoes · Mint/);
    expect(await screen.findByText('Was 8.50, now 9.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('New total: 36.00')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await pressControl('Clear the held cart of SAR 20.00');
    await pressControl('Clear cart');
    expect(listHeldCarts(device.database)).toEqual([]);
  });
});

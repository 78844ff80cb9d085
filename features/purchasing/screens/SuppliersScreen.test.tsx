import { screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addSupplier, buyProduct } from '@/tests/helpers/purchasing';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

async function openSuppliers() {
  await renderApp(device);
  await pressControl(/^Stock(,|$)/);
  await pressControl('Suppliers');
}

async function submitNewSupplier(phone: string) {
  await openSuppliers();
  await pressControl('New supplier');
  await fillField('Supplier name', 'Abu Fahd');
  await fillField(/^Phone/, phone);
  await pressControl('Save');
}

test('a phone number in Arabic digits is saved in ASCII', async () => {
  await submitNewSupplier('٠٥٠ ١٢٣ ٤٥٦٧');
  expect(await screen.findByLabelText(/^Abu Fahd, .0501234567/)).toBeOnTheScreen();
});

test('an invalid phone number is refused at its field', async () => {
  await submitNewSupplier('05x');
  expect(await screen.findByText('Enter a number such as 0501234567')).toBeOnTheScreen();
});

test('a renamed supplier shows its new name', async () => {
  addSupplier(device);
  await openSuppliers();
  await pressControl('Abu Fahd');
  await pressControl('Edit');
  await fillField('Supplier name', 'Qassim Farms');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Qassim Farms' })).toBeOnTheScreen();
});

test('a supplier without purchases is deleted', async () => {
  addSupplier(device);
  await openSuppliers();
  await pressControl('Abu Fahd');
  await pressControl('Delete supplier');
  await pressControl('Delete');
  expect(await screen.findByText('No suppliers yet')).toBeOnTheScreen();
});

describe('a supplier with a purchase', () => {
  beforeEach(async () => {
    buyProduct(
      device,
      addProduct(device),
      { cartonCount: 10, price: 18_00, quantity: 68_400 },
      { supplierId: addSupplier(device).id }
    );
    await openSuppliers();
    await pressControl('Abu Fahd');
  });

  test('cannot be deleted', async () => {
    await pressControl('Delete supplier');
    expect(await screen.findByText(/cannot be deleted/)).toBeOnTheScreen();
  });

  test('shows the last cost per kg', async () => {
    await pressControl('Last costs');
    expect(await screen.findByText('2.63 / kg')).toBeOnTheScreen();
  });
});

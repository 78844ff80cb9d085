import { screen } from '@testing-library/react-native';

import { createMemoryStorage, createStorageServices } from '@/dev/standIns/storage';
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { createServiceContext } from '@/shared/context/ServiceContext';
import { submitSignInForm } from '@/tests/helpers/accountScreens';
import { addOnlineMember, createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { retireDevice } from '../services/devices';

let device: OnlineDevice;
let productId: string;

async function fetchServerStock() {
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  return getStockLevel(otherDevice.database, productId).quantity;
}

async function restartWithEmptyStorage() {
  await renderApp(await createServiceContext({ ...device.platform, ...createStorageServices(createMemoryStorage()) }));
}

beforeEach(async () => {
  device = await createOnlineDevice();
  const product = addProduct(device);
  productId = product.id;
  sellProduct(device, product, 1000);
});

test("an owner's sign-in uploads the unsynced sale of a retired device", async () => {
  await retireDevice(await createOnlineDevice({ contact: device.contact }), getDevice(device.database).id);
  await renderApp(device);
  await submitSignInForm(device.contact);
  await screen.findByText('All its records are uploaded.');
  expect(await fetchServerStock()).toBe(-1000);
});

test('an install that lost its secure storage uploads its sale, then becomes a new device', async () => {
  await restartWithEmptyStorage();
  await submitSignInForm(device.contact);
  await pressControl('Retire and upload');
  await pressControl('Set up as a new device');
  await pressControl('Start again');
  await screen.findByLabelText('Register this device');
  expect(await fetchServerStock()).toBe(-1000);
});

test('a manager cannot recover an install that lost its secure storage', async () => {
  const manager = await addOnlineMember(device, 'manager');
  await restartWithEmptyStorage();
  await submitSignInForm(manager.contact);
  expect(await screen.findByText("Only this store's owner can recover this device.")).toBeOnTheScreen();
});

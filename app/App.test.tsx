import { render, screen } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { TEST_PIN } from '@/dev/standIns/sampleStore';
import { isDeviceSecretLost } from '@/features/auth/services/deviceRecovery';
import * as catalogHooks from '@/features/catalog/hooks/useCatalog';
import { addToCart } from '@/features/sales/services/cartEditing';
import { logger } from '@/shared/utils/logger';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

import { App } from './App';
import { getServiceContext } from './getServiceContext';

let device: ActiveDevice;

function throwError(): never {
  throw new Error('injected failure');
}

beforeEach(async () => {
  device = await createOfflineDevice();
  jest.spyOn(logger, 'error').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('the cart is intact after a render error and a restart', async () => {
  addToCart(device, addProduct(device), 1250);
  const failingHook = jest.spyOn(catalogHooks, 'useQuickKeys').mockImplementation(throwError);
  await render(<App services={device.platform} />);
  await pressKeys(TEST_PIN);
  await screen.findByText(/Something went wrong/);
  failingHook.mockRestore();

  await render(<App services={{ ...device.platform }} />);
  await pressKeys(TEST_PIN);

  expect(await screen.findByHintText('1.250 in the cart')).toBeOnTheScreen();
});

test('a database that fails to open offers a restart', async () => {
  const reload = jest.spyOn(device.platform.app, 'reload');
  await render(<App services={{ ...device.platform, sqlite: { ...device.platform.sqlite, execSync: throwError } }} />);
  await pressControl(/Restart/);
  expect(reload).toHaveBeenCalled();
});

test('a database that is restored without its session loses its device identity', async () => {
  await device.platform.keyValueStorage.removeItem('session');
  expect(isDeviceSecretLost(await getServiceContext(device.platform))).toBe(true);
});

test('a device keeps its identity after its last member signs out', async () => {
  await device.session.removeLogin(device.actor.actorId);
  expect(isDeviceSecretLost(await getServiceContext(device.platform))).toBe(false);
});

/** Loads index.ts with the real createNativeServices. Each mock stands in for an Expo module's native side. */
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { openNodeSqlite } from '@/dev/standIns/nodeSqlite';
import { TEST_PIN } from '@/dev/standIns/sampleStore';
import { createMemoryStorage } from '@/dev/standIns/storage';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { createNativeServices } from '@/shared/platform/native/createNativeServices';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { getServerConnection } from '@/tests/helpers/server';

const mockSqlite = openNodeSqlite();
const mockKeychain = createMemoryStorage();

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => mockSqlite }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-secure-store', () => ({
  getItem: (key: string) => mockKeychain.getItem(key),
  setItem: (key: string, value: string) => mockKeychain.setItem(key, value),
  deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.removeItem(key)),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual<object>('expo-background-task'),
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));

let device: OnlineDevice;

beforeAll(async () => {
  const { serverUrl, fetch } = getServerConnection();
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  Object.assign(globalThis, { fetch });
  device = await createOnlineDevice({ platform: createNativeServices() });
  jest.requireActual('../index');
});

test('the root component unlocks and signs a weighed sale', async () => {
  addProduct(device);
  const [Root] = jest.mocked(registerRootComponent).mock.calls[0]!;
  await render(<Root />);
  await pressKeys(TEST_PIN);
  await pressControl('Tomatoes, 8.50 / kg');
  await pressKeys('1.250');
  await pressControl('Add, SAR 10.63');
  await pressControl('Pay');
  await pressControl('Confirm');
  expect(await screen.findByText('Reported to ZATCA')).toBeOnTheScreen();
});

test('the background task is registered', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

test('the background task syncs a sale with no screen mounted', async () => {
  sellProduct(device, addProduct(device, { nameEn: 'Okra' }));
  const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0]!;
  const body = { data: null, error: null, executionInfo: { eventId: '1', taskName } };
  await expect(runTask(body)).resolves.toBe(BackgroundTaskResult.Success);
  expect(countUnsyncedRecords(device.database)).toBe(0);
});

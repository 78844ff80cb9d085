import * as KeepAwake from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, I18nManager } from 'react-native';

import { createNativeServices } from './createNativeServices';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));
jest.mock('expo-keep-awake');
jest.mock('expo-secure-store', () => ({ setItem: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function getReleaseServerUrl(configuredUrl: string): string {
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  process.env.EXPO_PUBLIC_SERVER_URL = configuredUrl;
  return createNativeServices().serverUrl;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

test('a development build finds the server on the host of its bundler', () => {
  expect(createNativeServices().serverUrl).toBe('http://192.0.2.7:8000');
});

test('a release build uses its HTTPS address', () => {
  expect(getReleaseServerUrl('https://ghalla.example')).toBe('https://ghalla.example');
});

test.each(['', 'http://ghalla.example'])('a release build refuses the address "%s"', configuredUrl => {
  expect(() => getReleaseServerUrl(configuredUrl)).toThrow('must start with https://');
});

test('a secret cannot move to another phone', () => {
  createNativeServices().secureStorage.setItem('key', 'value');
  expect(SecureStore.setItem).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this device only' });
});

test('the foreground listener ignores the other app states', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createNativeServices().app.addForegroundListener(listener);
  const [, emitState] = addEventListener.mock.lastCall!;
  (['inactive', 'background', 'active'] as const).forEach(state => emitState(state));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('English disallows right-to-left, which an Arabic phone would otherwise apply', () => {
  const allowRightToLeft = jest.spyOn(I18nManager, 'allowRTL');
  createNativeServices().app.setRightToLeft(false);
  expect(allowRightToLeft).toHaveBeenCalledWith(false);
});

test.each([
  [true, KeepAwake.activateKeepAwakeAsync],
  [false, KeepAwake.deactivateKeepAwake],
])('setKeepAwake(%s) reaches the system', async (isEnabled, expectedFunction) => {
  await createNativeServices().app.setKeepAwake(isEnabled);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

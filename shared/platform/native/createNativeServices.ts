import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { Camera } from 'expo-camera';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';
import { AppState, I18nManager, Linking } from 'react-native';

import type { PlatformServices } from '../PlatformServices';
import { pickers, sharing } from './files';
import { printing } from './printing';
import { getServerUrl } from './serverUrl';
import { CameraScanner, DatePicker, ImageViewer } from './views';

/** Excluded from backups, because a signing key must not move to another phone. Readable by background sync. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function createNativeServices(): PlatformServices {
  return {
    serverUrl: getServerUrl(),
    fetch: (request, options) => fetch(request, options),
    sqlite: openDatabaseSync('ghalla.db'),
    secureStorage: {
      getItem: key => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
      removeItem: key => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    keyValueStorage: AsyncStorage,
    crypto: {
      generateId: Crypto.randomUUID,
      // Not getRandomBytes, which can fall back to Math.random in development.
      generateBytes: length => Crypto.getRandomValues(new Uint8Array(length)),
    },
    clock: { getTime: Date.now },
    network: {
      addChangeListener(listener) {
        const subscription = addNetworkStateListener(listener);
        return () => subscription.remove();
      },
    },
    app: {
      addForegroundListener(listener) {
        const subscription = AppState.addEventListener('change', state => {
          if (state === 'active') listener();
        });
        return () => subscription.remove();
      },
      getDeviceLanguages: () => getLocales().map(locale => locale.languageTag),
      isRightToLeft: () => I18nManager.isRTL,
      setRightToLeft(isRightToLeft) {
        I18nManager.allowRTL(isRightToLeft);
        I18nManager.forceRTL(isRightToLeft);
      },
      reload: () => reloadAppAsync(),
      openSettings: () => Linking.openSettings(),
      setKeepAwake: isEnabled => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    },
    haptics: { playFeedback: type => void Haptics.notificationAsync(FEEDBACK_TYPES[type]) },
    printing,
    sharing,
    pickers,
    camera: { requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted },
    views: { CameraScanner, ImageViewer, DatePicker },
  };
}

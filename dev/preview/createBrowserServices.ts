import type { PlatformServices } from '@/shared/platform/PlatformServices';

import { createStorageServices } from '../standIns/storage';
import { pickers, printing, sharing } from './browserFiles';
import { openBrowserSqlite } from './browserSqlite';
import { CameraScanner, DatePicker, ImageViewer } from './browserViews';
import { isRightToLeft, saveRightToLeft } from './layoutDirection';

export async function createBrowserServices(): Promise<PlatformServices> {
  const sqlite = await openBrowserSqlite();
  return {
    serverUrl: new URLSearchParams(location.search).get('server') ?? `http://${location.hostname}:8000`,
    fetch: (request, options) => fetch(request, options),
    sqlite,
    ...createStorageServices(localStorage),
    crypto: {
      generateId: () => crypto.randomUUID(),
      generateBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    },
    clock: { getTime: () => Date.now() },
    network: { addChangeListener: listener => addWindowListener(['online', 'offline'], listener) },
    app: {
      addForegroundListener: listener => addWindowListener(['focus'], listener),
      getDeviceLanguages: () => [...navigator.languages],
      isRightToLeft: () => isRightToLeft,
      setRightToLeft: saveRightToLeft,
      async reload() {
        await sqlite.saveToStorage();
        // Never resolves: on a phone, too, no code runs after a reload.
        await new Promise(() => location.reload());
      },
      openSettings: () => Promise.resolve(),
      setKeepAwake: () => Promise.resolve(),
    },
    haptics: { playFeedback: () => undefined },
    printing,
    sharing,
    pickers,
    camera: { requestPermission: () => Promise.resolve(localStorage.getItem('preview:camera') !== 'denied') },
    views: { CameraScanner, ImageViewer, DatePicker },
  };
}

function addWindowListener(eventNames: string[], listener: () => void): () => void {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () => eventNames.forEach(name => window.removeEventListener(name, listener));
}

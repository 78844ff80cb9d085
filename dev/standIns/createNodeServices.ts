import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { fonts } from '@/shared/theme/tokens';

import { openNodeSqlite } from './nodeSqlite';
import { createMemoryStorage, createStorageServices } from './storage';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const doNothing = (): void => undefined;
const resolveImmediately = (): Promise<void> => Promise.resolve();

/** An offline device with an in-memory database and no peripherals. `overrides` replaces whole services. */
export function createNodeServices(overrides: Partial<PlatformServices> = {}): PlatformServices {
  return {
    serverUrl: 'http://127.0.0.1',
    fetch: () => Promise.reject(new TypeError('This device is offline')),
    sqlite: overrides.sqlite ?? openNodeSqlite(),
    ...createStorageServices(createMemoryStorage()),
    crypto: { generateId: randomUUID, generateBytes: length => new Uint8Array(randomBytes(length)) },
    clock: { getTime: () => Date.now() },
    network: { addChangeListener: () => doNothing },
    app: {
      addForegroundListener: () => doNothing,
      getDeviceLanguages: () => ['en-US'],
      isRightToLeft: () => false,
      setRightToLeft: doNothing,
      reload: resolveImmediately,
      openSettings: resolveImmediately,
      setKeepAwake: resolveImmediately,
    },
    haptics: { playFeedback: doNothing },
    printing: {
      printPage: resolveImmediately,
      sharePdf: resolveImmediately,
      readFontBase64: weight => readFile(path.join(FONT_DIRECTORY, `${fonts[weight]}.ttf`), 'base64'),
    },
    sharing: { shareFile: resolveImmediately },
    pickers: { pickDocument: () => Promise.resolve(null), pickPhoto: () => Promise.resolve(null) },
    camera: { requestPermission: () => Promise.resolve(true) },
    views: { CameraScanner: () => null, ImageViewer: () => null, DatePicker: () => null },
    ...overrides,
  };
}

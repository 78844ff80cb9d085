import type { ComponentType } from 'react';

import type { SqliteConnection } from '../database/SqliteConnection';
import type { Instant } from '../utils/dates';

type RemoveListener = () => void;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PrintablePage {
  html: string;
  widthPoints: number;
  heightPoints: number;
}

export interface CameraScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (code: string) => void;
}

export interface ImageViewerProps {
  source: number | { uri: string };
  onClose: () => void;
}

/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  date: string;
  maximumDate: string;
  onChange: (date: string) => void;
}

/** Everything that differs between a phone, the browser preview and a test. Each entry point constructs one. */
export interface PlatformServices {
  serverUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  sqlite: SqliteConnection;
  /** Synchronous, because the sale transaction reads the signing key. Keys match [\w.-]+ and values are under 2 KB. */
  secureStorage: {
    getItem: (key: string) => string | null;
    setItem: (key: string, value: string) => void;
    removeItem: (key: string) => Promise<void>;
  };
  keyValueStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  crypto: {
    generateId: () => string;
    generateBytes: (length: number) => Uint8Array;
  };
  clock: { getTime: () => Instant };
  /** Only a hint to try the server again: a connected network does not imply a reachable server. */
  network: { addChangeListener: (listener: () => void) => RemoveListener };
  app: {
    addForegroundListener: (listener: () => void) => RemoveListener;
    getDeviceLanguages: () => string[];
    isRightToLeft: () => boolean;
    /** Takes effect at the next reload. */
    setRightToLeft: (isRightToLeft: boolean) => void;
    reload: () => Promise<void>;
    openSettings: () => Promise<void>;
    setKeepAwake: (isEnabled: boolean) => Promise<void>;
  };
  haptics: { playFeedback: (type: 'success' | 'error') => void };
  printing: {
    /** Opens the system print dialog. Cancelling it is not an error. */
    printPage: (page: PrintablePage) => Promise<void>;
    /** Renders `page` to a PDF named `fileName` and opens the share sheet. */
    sharePdf: (page: PrintablePage, fileName: string) => Promise<void>;
    /** Print HTML cannot load app assets, so it embeds the font. */
    readFontBase64: (weight: 'regular' | 'semiBold') => Promise<string>;
  };
  sharing: { shareFile: (file: FileContent) => Promise<void> };
  /** Each resolves to null when the user cancels. */
  pickers: {
    /** Throws RuleError for a file over `maxBytes`, without reading it. */
    pickDocument: (maxBytes: number) => Promise<FileContent | null>;
    /** Returns a JPEG whose longer side is at most `maxSide` pixels. */
    pickPhoto: (source: 'camera' | 'library', maxSide: number) => Promise<FileContent | null>;
  };
  camera: { requestPermission: () => Promise<boolean> };
  views: {
    CameraScanner: ComponentType<CameraScannerProps>;
    ImageViewer: ComponentType<ImageViewerProps>;
    DatePicker: ComponentType<DatePickerProps>;
  };
}

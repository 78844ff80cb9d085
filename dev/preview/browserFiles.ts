import { base64 } from '@scure/base';
import { Asset } from 'expo-asset';

import { checkFileSize } from '@/shared/platform/fileSize';
import type { FileContent, PlatformServices, PrintablePage } from '@/shared/platform/PlatformServices';
import { fontAssets } from '@/shared/theme/fontAssets';
import { fonts } from '@/shared/theme/tokens';

const PRINT_FRAME_ID = 'print-frame';

export const printing: PlatformServices['printing'] = {
  printPage,
  // A browser makes a PDF only through its print dialog.
  sharePdf: printPage,
  async readFontBase64(weight) {
    const response = await fetch(Asset.fromModule(fontAssets[fonts[weight]]).uri);
    return base64.encode(new Uint8Array(await response.arrayBuffer()));
  },
};

export const sharing: PlatformServices['sharing'] = {
  shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
};

export const pickers: PlatformServices['pickers'] = {
  async pickDocument(maxBytes) {
    const file = await chooseFile('');
    if (!file) return null;
    checkFileSize(file.size, maxBytes);
    return readBlob(file.name, file);
  },

  async pickPhoto(_source, maxSide) {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const bitmap = await createImageBitmap(file);
    const scale = maxSide / Math.max(bitmap.width, bitmap.height);
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return readBlob('photo.jpg', await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};

function printPage({ html }: PrintablePage): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, srcdoc: html, hidden: true });
  return new Promise(resolve => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function readBlob(name: string, blob: Blob): Promise<FileContent> {
  return { name, mimeType: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

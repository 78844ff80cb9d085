import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { decodeQrTags } from '@/features/sales/services/receiptReference';

export function readQrCode(png: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns the values of a ZATCA QR payload, keyed by tag. */
export function parseQrTags(payload: string): Record<number, string> {
  return Object.fromEntries(Array.from(decodeQrTags(payload), ([tag, value]) => [tag, Buffer.from(value).toString()]));
}

/** Returns what a thermal print head of `dotCount` centred dots prints of `png`: black or white, and nothing beside it. */
export function simulateThermalPrint(png: Buffer, dotCount: number): Buffer {
  const image = PNG.sync.read(png);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const column = (offset / 4) % image.width;
    const isBlack = image.data[offset]! < 128 && Math.abs(column - image.width / 2) <= dotCount / 2;
    image.data.fill(isBlack ? 0 : 255, offset, offset + 3);
  }
  return PNG.sync.write(image);
}

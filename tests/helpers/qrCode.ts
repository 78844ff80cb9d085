import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function readQrCode(png: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns the values of a ZATCA QR payload, keyed by tag. */
export function parseQrTags(payload: string): Record<number, string> {
  const bytes = Buffer.from(payload, 'base64');
  const values: Record<number, string> = {};
  for (let offset = 0; offset < bytes.length; offset += 2 + bytes[offset + 1]!) {
    values[bytes[offset]!] = bytes.toString('utf8', offset + 2, offset + 2 + bytes[offset + 1]!);
  }
  return values;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Larger than the server accepts, so it uploads only after being resized. */
export const LARGE_PHOTO_PATH = path.join(__dirname, '../fixtures/photo.jpg');

export function readThumbnail(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/thumbnail.jpg')));
}

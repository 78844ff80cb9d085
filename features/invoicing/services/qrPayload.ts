import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { encodeUtf8 } from '@/shared/utils/text';

const MAX_VALUE_BYTES = 127;

/** Encodes `values` as tag-length-value records with the tags 1, 2, 3 and so on. */
export function encodeQrPayload(values: (string | Uint8Array)[]): string {
  const records = values.flatMap((value, index) => {
    const tag = index + 1;
    const bytes = typeof value === 'string' ? encodeUtf8(value) : value;
    if (bytes.length > MAX_VALUE_BYTES)
      throw new RangeError(`QR tag ${tag} has ${bytes.length} bytes; the limit is ${MAX_VALUE_BYTES}`);
    return [Uint8Array.of(tag, bytes.length), bytes];
  });
  return base64.encode(concatBytes(...records));
}

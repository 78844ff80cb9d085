import { base64, utf8 } from '@scure/base';

import { formatInvoiceNumber } from '@/features/invoicing/services/issueDocument';
import { decodeInstant, type Instant } from '@/shared/utils/dates';
import { normalizeDigits } from '@/shared/utils/decimal';

/** What identifies a receipt: its number, or the fields of its QR code, which has no number. */
export type ReceiptReference =
  | { type: 'number'; invoicePrefix: string; invoiceNumber: string }
  | { type: 'qr'; issuedAt: Instant; invoiceHash: string; publicKey: string };

const NUMBER_PATTERN = /^(?:([A-Z\d]{1,12})[-\s]+)?(\d{1,12})$/;
const MAX_QR_LENGTH = 1000;
const QR_TAGS = { timestamp: 3, invoiceHash: 6, publicKey: 8 };

/** Parses typed or scanned text. A number without a prefix gets `defaultPrefix`, and leading zeros are optional. */
export function parseReceiptReference(text: string, defaultPrefix: string): ReceiptReference | undefined {
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  const match = NUMBER_PATTERN.exec(normalizeDigits(visibleText).toUpperCase());
  if (!match) return visibleText.length <= MAX_QR_LENGTH ? parseQrPayload(visibleText) : undefined;
  const [, invoicePrefix = defaultPrefix, serial] = match;
  return { type: 'number', invoicePrefix, invoiceNumber: formatInvoiceNumber(invoicePrefix, Number(serial)) };
}

/** Returns the values of a tag-length-value payload by tag. Throws if `payload` is not base64. */
export function decodeQrTags(payload: string): Map<number, Uint8Array> {
  const values = new Map<number, Uint8Array>();
  let bytes = base64.decode(payload);
  while (bytes.length > 0) {
    const [tag = 0, length = 0] = bytes;
    values.set(tag, bytes.subarray(2, 2 + length));
    bytes = bytes.subarray(2 + length);
  }
  return values;
}

function parseQrPayload(payload: string): ReceiptReference | undefined {
  try {
    const tags = decodeQrTags(payload);
    const getValue = (tag: number) => tags.get(tag) ?? new Uint8Array();
    const issuedAt = decodeInstant(`${utf8.encode(getValue(QR_TAGS.timestamp))}+03:00`);
    const invoiceHash = utf8.encode(getValue(QR_TAGS.invoiceHash));
    if (Number.isNaN(issuedAt) || invoiceHash === '') return undefined;
    return { type: 'qr', issuedAt, invoiceHash, publicKey: base64.encode(getValue(QR_TAGS.publicKey)) };
  } catch {
    // The text is not base64, or a value is not UTF-8.
    return undefined;
  }
}

/** Conversion between decimal text and scaled integers. No binary fraction is ever involved. */

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

/** Returns `text` × 10^`scale`, or null unless it is a non-negative number of at most `scale` decimals. */
export function parseDecimal(text: string, scale: number): number | null {
  const [, whole = '', fraction = ''] = /^(\d*)(?:[.,٫](\d*))?$/.exec(normalizeDigits(text).trim()) ?? [];
  if (whole + fraction === '' || fraction.length > scale) return null;
  const value = Number(whole + fraction.padEnd(scale, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Parses a signed decimal string from the API, where a malformed value is a defect. */
export function decodeDecimal(text: string, scale: number): number {
  const isNegative = text.startsWith('-');
  const magnitude = parseDecimal(isNegative ? text.slice(1) : text, scale);
  if (magnitude === null) throw new RangeError(`Expected a decimal with at most ${scale} places, found "${text}"`);
  return isNegative ? 0 - magnitude : magnitude;
}

export function encodeDecimal(value: number, scale: number): string {
  if (!Number.isSafeInteger(value)) throw new RangeError(`Expected a safe integer, found value=${value}`);
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** Returns `value` × `numerator` ÷ `denominator`, rounded half away from zero. `denominator` must be positive. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + (product < 0n ? -divisor : divisor)) / (2n * divisor));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

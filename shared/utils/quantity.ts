import { decodeDecimal, encodeDecimal, parseDecimal } from './decimal';
import { formatSign } from './text';

/** An integer quantity: grams of a weighed product, or units × 1000. */
export type Thousandths = number;
export type SellMode = 'weight' | 'unit';

export const QUANTITY_SCALE = 1000;
/** The largest value of the server's NUMERIC(10, 3) columns. */
export const MAX_QUANTITY: Thousandths = 9_999_999_999;

/** Parses what a user typed. */
export function parseQuantity(text: string): Thousandths | null {
  const quantity = parseDecimal(text, 3);
  return quantity !== null && quantity <= MAX_QUANTITY ? quantity : null;
}

/** For screens: "1.250" for a weight and "3" for units. */
export function formatQuantity(quantity: Thousandths, sellMode: SellMode): string {
  const text = encodeQuantity(quantity);
  return formatSign(sellMode === 'unit' ? text.replace(/\.000$/, '') : text);
}

/** For JSON, XML, CSV and form fields. */
export function encodeQuantity(quantity: Thousandths): string {
  return encodeDecimal(quantity, 3);
}

export function decodeQuantity(text: string): Thousandths {
  return decodeDecimal(text, 3);
}

import { decodeDecimal, encodeDecimal, multiplyByRatio, parseDecimal } from './decimal';
import { QUANTITY_SCALE, type Thousandths } from './quantity';
import { formatSign } from './text';

/** An integer amount. 100 halalas are SAR 1.00. */
export type Halalas = number;

export const HALALAS_PER_RIYAL = 100;
/** The largest value of the server's NUMERIC(10, 2) columns. */
export const MAX_AMOUNT: Halalas = 9_999_999_999;

/** Parses what a user typed. */
export function parseMoney(text: string): Halalas | null {
  const amount = parseDecimal(text, 2);
  return amount !== null && amount <= MAX_AMOUNT ? amount : null;
}

/** For screens: "4,812.40", with the sign of a negative amount on the left in both languages. */
export function formatMoney(amount: Halalas): string {
  return formatSign(encodeMoney(amount).replace(/\B(?=(\d{3})+\.)/g, ','));
}

/** For JSON, XML, CSV and form fields: "4812.40". */
export function encodeMoney(amount: Halalas): string {
  return encodeDecimal(amount, 2);
}

export function decodeMoney(text: string): Halalas {
  return decodeDecimal(text, 2);
}

export function multiplyPrice(unitPrice: Halalas, quantity: Thousandths): Halalas {
  return multiplyByRatio(unitPrice, quantity, QUANTITY_SCALE);
}

/** Returns the 15% VAT contained in `total`. */
export function computeVat(total: Halalas): Halalas {
  return multiplyByRatio(total, 15, 115);
}

export function subtractVat(total: Halalas): Halalas {
  return total - computeVat(total);
}

import type { Database } from '@/shared/database/database';
import { normalizeDigits } from '@/shared/utils/decimal';

import { listActiveProductsByCode, type Product } from '../repositories/productRepository';

export const CODE_FIELDS = ['barcode', 'plu'] as const;
export type CodeField = (typeof CODE_FIELDS)[number];

const PLU_LENGTH = 5;
/** UPC-A, EAN-13 and GTIN-14 write the same number with different counts of leading zeros. */
const GTIN_LENGTHS = [12, 13, 14];

/** Archived products are not found. */
export function findProductByBarcode(database: Database, barcode: string): Product | undefined {
  return listProductsWithCode(database, 'barcode', barcode)[0];
}

/** Archived products are not found. */
export function findProductByPlu(database: Database, plu: string): Product | undefined {
  return listProductsWithCode(database, 'plu', plu)[0];
}

/** Returns more than one product only if devices assigned `code` independently while offline. */
export function listProductsWithCode(database: Database, field: CodeField, code: string): Product[] {
  return listActiveProductsByCode(database, field, listEquivalentCodes(field, code));
}

/** Returns every stored spelling of `code`. Equivalent codes have the same first element. */
export function listEquivalentCodes(field: CodeField, code: string): string[] {
  const text = normalizeDigits(code).replace(/\s/g, '');
  if (field === 'plu') return [normalizePlu(text)];
  return /^\d{12,14}$/.test(text) ? GTIN_LENGTHS.map(length => padNumber(text, length)) : [text];
}

export function normalizePlu(digits: string): string {
  return padNumber(digits, PLU_LENGTH);
}

function padNumber(digits: string, length: number): string {
  return digits.replace(/^0+/, '').padStart(length, '0');
}

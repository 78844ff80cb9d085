import type { Database } from '@/shared/database/database';
import { RuleError } from '@/shared/utils/errors';

import type { Product } from '../repositories/productRepository';
import { CODE_FIELDS, type CodeField, listEquivalentCodes, listProductsWithCode } from './productLookup';

export interface DuplicateCode {
  field: CodeField;
  code: string;
  products: Product[];
}

/** Each language's message interpolates the name of `otherProduct` in that language. */
export class DuplicateCodeError extends RuleError {
  constructor(
    readonly field: CodeField,
    otherProduct: Product
  ) {
    const { id, nameAr, nameEn } = otherProduct;
    super(`catalog.errors.duplicate.${field}`, `${field}=${otherProduct[field]} is in use by product ${id}`, {
      nameAr,
      nameEn: nameEn || nameAr,
    });
  }
}

/**
 * Throws DuplicateCodeError if `product` takes a code that another active product has. A code that `previous`
 * already had is accepted, so a duplicate that arrived by sync does not block other edits.
 */
export function checkCodesAreUnique(database: Database, product: Product, previous?: Product): void {
  if (product.isArchived) return;
  for (const field of CODE_FIELDS) {
    const code = product[field];
    if (!code || (previous?.[field] === code && !previous.isArchived)) continue;
    const otherProduct = listProductsWithCode(database, field, code).find(other => other.id !== product.id);
    if (otherProduct) throw new DuplicateCodeError(field, otherProduct);
  }
}

export function findDuplicateCodes(activeProducts: Product[]): DuplicateCode[] {
  return CODE_FIELDS.flatMap(field => {
    const groups = new Map<string | undefined, DuplicateCode>();
    for (const product of activeProducts) {
      const code = product[field];
      if (!code) continue;
      const [canonicalCode] = listEquivalentCodes(field, code);
      const group = groups.get(canonicalCode) ?? { field, code, products: [] };
      group.products.push(product);
      groups.set(canonicalCode, group);
    }
    return [...groups.values()].filter(group => group.products.length > 1);
  });
}

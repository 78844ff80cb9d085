import { findProductByBarcode, findProductByPlu } from '@/features/catalog/services/productLookup';
import { searchProducts } from '@/features/catalog/services/productSearch';
import { normalizeCode, resolveScan, type ScannedItem } from '@/features/scanning/services/resolveScan';
import { getStore } from '@/features/stores/repositories/storeRepository';
import type { Database } from '@/shared/database/database';

/** A scanner types after whatever the search field already holds. */
const TRAILING_BARCODE_PATTERN = /\d{8,}$/;
const PLU_PATTERN = /^\d{1,5}$/;

/**
 * Returns the item that Enter in the search field selects: a barcode, a PLU, a label, or else the only match.
 * Returns undefined when the cashier has to choose, and throws RuleError for an unknown barcode.
 */
export function resolveSearchText(database: Database, text: string): ScannedItem | undefined {
  const code = normalizeCode(text);
  if (code === '') return undefined;
  const product =
    findProductByBarcode(database, code) ?? (PLU_PATTERN.test(code) ? findProductByPlu(database, code) : undefined);
  if (product) return { product };
  const [barcode] = TRAILING_BARCODE_PATTERN.exec(code) ?? [];
  if (barcode) return resolveScan(database, barcode, getStore(database).labelLayouts);
  const [firstMatch, secondMatch] = searchProducts(database, text, 2);
  return firstMatch && !secondMatch ? { product: firstMatch } : undefined;
}

import type { Database } from '@/shared/database/database';
import { memoizeByIdentity } from '@/shared/utils/memoize';

import { listActiveProducts, type Product } from '../repositories/productRepository';
import { buildIndexEntry, querySearchIndex } from './searchIndex';

const getIndexEntry = memoizeByIdentity(buildIndexEntry<Product>);
const getIndex = memoizeByIdentity((products: Product[]) => products.map(getIndexEntry));

/** Searches active products by name, alias, PLU and barcode, best matches first. A blank `query` matches them all. */
export function searchProducts(database: Database, query: string, limit?: number): Product[] {
  const products = listActiveProducts(database);
  return (query.trim() === '' ? products : querySearchIndex(getIndex(products), query)).slice(0, limit);
}

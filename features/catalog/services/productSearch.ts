import type { Database } from '@/shared/database/database';
import { products } from '@/shared/database/schema/catalog';

import { listActiveProducts, type Product } from '../repositories/productRepository';
import { buildSearchIndex, querySearchIndex, type SearchIndex } from './searchIndex';

interface CatalogCache {
  revision: number;
  activeProducts: Product[];
  /** Built by the first search after a write. */
  index?: SearchIndex<Product>;
}

const cachesByDatabase = new WeakMap<Database, CatalogCache>();

/** Searches active products by name, alias, PLU and barcode, best matches first. A blank `query` matches them all. */
export function searchProducts(database: Database, query: string, limit?: number): Product[] {
  const cache = getCache(database);
  if (query.trim() === '') return cache.activeProducts.slice(0, limit);
  cache.index ??= buildSearchIndex(cache.activeProducts);
  return querySearchIndex(cache.index, query).slice(0, limit);
}

function getCache(database: Database): CatalogCache {
  const revision = database.changes.getRevision([products]);
  let cache = cachesByDatabase.get(database);
  if (cache?.revision !== revision) {
    cache = { revision, activeProducts: listActiveProducts(database) };
    cachesByDatabase.set(database, cache);
  }
  return cache;
}

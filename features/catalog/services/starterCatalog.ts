import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import type { Actor } from '@/shared/database/outbox';
import type { BilingualName } from '@/shared/locales/names';
import type { Halalas } from '@/shared/utils/money';
import type { SellMode } from '@/shared/utils/quantity';

import starterCatalog from '../data/starterCatalog.json';
import { listActiveProducts } from '../repositories/productRepository';
import { createCategory, findCategoryByName } from './categories';
import { createProduct } from './saveProduct';
import { buildIndexEntry, normalizeSearchText, querySearchIndex, type SearchIndex } from './searchIndex';

/** `imageKey` is unique, and identifies the item. */
export interface StarterItem extends BilingualName {
  imageKey: string;
  categoryKey: string;
  sellMode: SellMode;
  aliases: string[];
}

export type PricedStarterItem = StarterItem & { price: Halalas };

export const STARTER_ITEMS = starterCatalog.products as StarterItem[];
export const STARTER_CATEGORIES = starterCatalog.categories.map(({ key, ...names }) => ({ id: key, ...names }));

let searchIndex: SearchIndex<StarterItem> | undefined;

export function searchStarterItems(query: string): StarterItem[] {
  searchIndex ??= STARTER_ITEMS.map(buildIndexEntry);
  return querySearchIndex(searchIndex, query);
}

/** Returns every item, starting with those that match `name` and then those that match its first word. */
export function sortStarterItemsByMatch(name: string): StarterItem[] {
  const [firstWord = ''] = name.trim().split(' ');
  return [...new Set([...searchStarterItems(name), ...searchStarterItems(firstWord), ...STARTER_ITEMS])];
}

/** Returns the keys of the items whose Arabic name an active product has. */
export function getAddedStarterKeys(database: Database): Set<string> {
  const names = new Set(listActiveProducts(database).map(product => normalizeSearchText(product.nameAr)));
  return new Set(STARTER_ITEMS.filter(item => names.has(normalizeSearchText(item.nameAr))).map(item => item.imageKey));
}

/** Adds the `items` that the store lacks as quick keys, with their categories. Returns how many it added. */
export function addStarterProducts(context: ServiceContext, actor: Actor, items: PricedStarterItem[]): number {
  const { database } = context;
  const addedKeys = getAddedStarterKeys(database);
  const newItems = items.filter(item => !addedKeys.has(item.imageKey));
  runTransaction(database, () => {
    for (const starterCategory of STARTER_CATEGORIES) {
      const categoryItems = newItems.filter(item => item.categoryKey === starterCategory.id);
      if (categoryItems.length === 0) continue;
      const category =
        findCategoryByName(database, starterCategory.nameAr) ?? createCategory(context, actor, starterCategory);
      for (const { categoryKey, ...fields } of categoryItems)
        createProduct(context, actor, { ...fields, categoryId: category.id });
    }
  });
  return newItems.length;
}

/** The rows of Today's prices. */
import { listActiveProducts, type Product } from '@/features/catalog/repositories/productRepository';
import { isValidPrice, type NewPrice } from '@/features/catalog/services/changePrices';
import { getAllStockLevels } from '@/features/inventory/repositories/stockRepository';
import type { Database } from '@/shared/database/database';
import type { Instant } from '@/shared/utils/dates';
import { type Halalas, parseMoney } from '@/shared/utils/money';

import { listFirstLinesSince, listLastLines, type ReceivedLine } from '../repositories/receivedLineRepository';
import { computeEqualMarginPrice, computeMarginPercent, LOW_MARGIN_PERCENT } from './margins';

/** A price that changes by this factor is probably a misplaced decimal point. */
const OUTLIER_FACTOR = 5;

export type PriceFilter = 'purchase' | 'boughtToday' | 'lowMargin' | 'all';

export interface PriceSuggestion {
  price: Halalas;
  marginPercent: number;
}

export interface PriceListItem {
  product: Product;
  /** The branch's average cost, or 0 if it is unknown. */
  cost: Halalas;
  isBoughtToday: boolean;
  suggestion: PriceSuggestion | undefined;
}

export type PriceEdit = NewPrice & { product: Product };

export function buildPriceList(database: Database, businessDayStart: Instant): PriceListItem[] {
  const levels = getAllStockLevels(database);
  const todaysLines = listFirstLinesSince(database, businessDayStart);
  const boughtTodayIds = new Set(todaysLines.map(line => line.productId));
  // After several deliveries today, the previous margin is the one from before the first.
  const referenceLines = new Map([...listLastLines(database), ...todaysLines].map(line => [line.productId, line]));
  return listActiveProducts(database).map(product => {
    const cost = levels.get(product.id)?.averageCost ?? 0;
    const suggestion = suggestPrice(referenceLines.get(product.id), cost);
    return { product, cost, suggestion, isBoughtToday: boughtTodayIds.has(product.id) };
  });
}

export function filterPriceList(
  items: PriceListItem[],
  filter: PriceFilter,
  purchasedIds: string[] = []
): PriceListItem[] {
  switch (filter) {
    case 'purchase':
      return items.filter(item => purchasedIds.includes(item.product.id));
    case 'boughtToday':
      return items.filter(item => item.isBoughtToday);
    case 'lowMargin':
      return items.filter(hasLowMargin);
    case 'all':
      return items;
  }
}

/** The purchase has a filter of its own only if that differs from what was bought today. */
export function listPriceFilters(items: PriceListItem[], purchasedIds?: string[]): PriceFilter[] {
  const filters: PriceFilter[] = ['boughtToday', 'lowMargin', 'all'];
  const isPurchaseDistinct =
    purchasedIds && items.some(item => item.isBoughtToday !== purchasedIds.includes(item.product.id));
  return isPurchaseDistinct ? ['purchase', ...filters] : filters;
}

export function getInitialFilter(items: PriceListItem[], purchasedIds?: string[]): PriceFilter {
  if (listPriceFilters(items, purchasedIds).includes('purchase')) return 'purchase';
  return items.some(item => item.isBoughtToday) ? 'boughtToday' : 'all';
}

/** Returns null if `text` is blank, zero or the product's current price. */
export function parseNewPrice(product: Product, text = ''): Halalas | null {
  const price = parseMoney(text);
  return price !== null && isValidPrice(price) && price !== product.price ? price : null;
}

export function listPriceEdits(items: PriceListItem[], textsByProductId: Record<string, string>): PriceEdit[] {
  return items.flatMap(({ product }) => {
    const newPrice = product.id in textsByProductId ? parseNewPrice(product, textsByProductId[product.id]) : null;
    return newPrice === null ? [] : { product, productId: product.id, newPrice };
  });
}

export function isOutlier({ product, newPrice }: PriceEdit): boolean {
  return product.price > 0 && Math.max(product.price, newPrice) >= OUTLIER_FACTOR * Math.min(product.price, newPrice);
}

function hasLowMargin({ product: { price }, cost }: PriceListItem): boolean {
  return cost > 0 && (price === 0 || computeMarginPercent(price, cost) < LOW_MARGIN_PERCENT);
}

function suggestPrice(line: ReceivedLine | undefined, cost: Halalas): PriceSuggestion | undefined {
  if (!line?.previousSellingPrice || !line.previousAverageCost) return undefined;
  const previous = { price: line.previousSellingPrice, cost: line.previousAverageCost };
  const marginPercent = computeMarginPercent(previous.price, previous.cost);
  const price = computeEqualMarginPrice(previous, cost);
  return marginPercent > 0 && isValidPrice(price) ? { price, marginPercent } : undefined;
}

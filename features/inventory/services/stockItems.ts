import type { Product } from '@/features/catalog/repositories/productRepository';
import { type Halalas, multiplyPrice } from '@/shared/utils/money';

import { createEmptyLevel, type StockLevel } from '../repositories/stockRepository';

export type StockWarning = 'low' | 'empty' | 'negative';
export const STOCK_FILTERS = ['all', 'low', 'negative'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export interface StockItem {
  product: Product;
  level: StockLevel;
  /** Set when the level is at or below the reorder level. */
  warning: StockWarning | null;
  /** At the average cost. Negative stock has no value. */
  value: Halalas;
}

export function buildStockItem(product: Product, level: StockLevel = createEmptyLevel(product.id)): StockItem {
  const value = multiplyPrice(level.averageCost, Math.max(level.quantity, 0));
  return { product, level, warning: findWarning(product, level), value };
}

export function filterStockItems(items: StockItem[], filter: StockFilter): StockItem[] {
  if (filter === 'all') return items;
  return items.filter(({ warning }) => (filter === 'low' ? warning !== null : warning === 'negative'));
}

function findWarning({ reorderLevel }: Product, { quantity, movedAt }: StockLevel): StockWarning | null {
  if (movedAt === null || quantity > reorderLevel) return null;
  if (quantity === 0) return 'empty';
  return quantity < 0 ? 'negative' : 'low';
}

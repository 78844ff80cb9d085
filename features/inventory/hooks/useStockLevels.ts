import { products } from '@/shared/database/schema/catalog';
import { stockLevels } from '@/shared/database/schema/inventory';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import {
  countLowStockProducts,
  getAllStockLevels,
  getStockLevel,
  type StockLevel,
} from '../repositories/stockRepository';

/** By product id. A product without moves has no entry. */
export function useStockLevels(): ReadonlyMap<string, StockLevel> {
  return useLiveQuery([stockLevels], getAllStockLevels);
}

export function useStockLevel(productId: string): StockLevel {
  return useLiveQuery([stockLevels], getStockLevel, productId);
}

export function useLowStockCount(): number {
  return useLiveQuery([stockLevels, products], countLowStockProducts);
}

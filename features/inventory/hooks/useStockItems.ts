import { useMemo } from 'react';

import type { Product } from '@/features/catalog/repositories/productRepository';

import { buildStockItem, type StockItem } from '../services/stockItems';
import { useStockLevels } from './useStockLevels';

export function useStockItems(products: Product[]): StockItem[] {
  const levels = useStockLevels();
  return useMemo(() => products.map(product => buildStockItem(product, levels.get(product.id))), [products, levels]);
}

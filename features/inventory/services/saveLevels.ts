import type { ServiceContext } from '@/shared/context/ServiceContext';

import {
  createEmptyLevel,
  getReorderLevels,
  type StockLevel,
  upsertStockLevels,
} from '../repositories/stockRepository';

/** Saves `levels`, and emits `lowStock` once for each crossing of a reorder level. */
export function saveLevels(
  { database, events }: ServiceContext,
  previousLevels: Map<string, StockLevel>,
  levels: StockLevel[]
): void {
  const reorderLevels = getReorderLevels(
    database,
    levels.map(level => level.productId)
  );
  const crossedProductIds: string[] = [];
  const flaggedLevels = levels.map(level => {
    const previous = previousLevels.get(level.productId) ?? createEmptyLevel(level.productId);
    const reorderLevel = reorderLevels.get(level.productId);
    if (reorderLevel === undefined || level.quantity === previous.quantity) {
      return { ...level, isAlerted: previous.isAlerted };
    }
    const isLow = level.quantity <= reorderLevel;
    // The reorder level may have been lowered since the last alert.
    const wasAlerted = previous.isAlerted && previous.quantity <= reorderLevel;
    if (isLow && !wasAlerted) crossedProductIds.push(level.productId);
    return { ...level, isAlerted: isLow };
  });
  upsertStockLevels(database, flaggedLevels);
  if (crossedProductIds.length > 0) events.emit('lowStock', crossedProductIds);
}

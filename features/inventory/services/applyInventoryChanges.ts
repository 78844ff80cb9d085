import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { deletePendingMoves, recomputeLevel, saveServerLevel } from '../repositories/stockRepository';

/** A local level is the server's level plus this device's later moves. */
export function applyInventoryChanges({ database }: ServiceContext, page: PullPage): void {
  const changedProductIds = new Set(deletePendingMoves(database, page.last_sequence_number));
  for (const level of page.changes.inventory.stock_levels) {
    saveServerLevel(database, level);
    changedProductIds.add(level.product_id);
  }
  changedProductIds.forEach(productId => recomputeLevel(database, productId));
}

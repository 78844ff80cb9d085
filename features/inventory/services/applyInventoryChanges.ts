import type { PullPage, Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { splitIntoChunks } from '@/shared/utils/chunks';
import { DAY_MS, decodeInstant, decodeOptionalInstant } from '@/shared/utils/dates';
import { decodeMoney } from '@/shared/utils/money';
import { decodeQuantity } from '@/shared/utils/quantity';

import { refreshExpectedQuantities } from '../repositories/countRepository';
import { deleteSyncedMoves, listMovesAfter } from '../repositories/moveRepository';
import {
  deleteStaleServerLevels,
  listServerLevels,
  type ServerLevel,
  upsertServerLevel,
} from '../repositories/serverLevelRepository';
import { createEmptyLevel, getStockLevels, listPendingProductIds } from '../repositories/stockRepository';
import { projectLevels } from './levelProjection';
import { saveLevels } from './saveLevels';

const MOVE_RETENTION_MS = 30 * DAY_MS;
/** Keeps a statement below SQLite's limit on parameters. */
const REBUILD_CHUNK_SIZE = 500;

/** A local level is the server's level with this device's later moves applied. */
export function applyInventoryChanges(context: ServiceContext, page: PullPage): void {
  const { database } = context;
  const pulledLevels = page.changes.inventory.stock_levels;
  pulledLevels.forEach(level => upsertServerLevel(database, decodeLevel(level, page.epoch)));
  let productIds = pulledLevels.map(level => level.product_id);
  // Until the last page, any other level may be older than last_sequence_number, so it keeps its pending moves.
  if (!page.has_more) {
    productIds = productIds.concat(deleteStaleServerLevels(database, page.epoch), listPendingProductIds(database));
    deleteSyncedMoves(database, page.last_sequence_number, decodeInstant(page.server_time) - MOVE_RETENTION_MS);
  }
  for (const chunk of splitIntoChunks([...new Set(productIds)], REBUILD_CHUNK_SIZE)) {
    rebuildLevels(context, chunk, page.last_sequence_number);
  }
  if (productIds.length > 0) refreshExpectedQuantities(database);
}

function rebuildLevels(context: ServiceContext, productIds: string[], lastSequenceNumber: number): void {
  const { database } = context;
  const baseLevels = new Map(productIds.map(productId => [productId, createEmptyLevel(productId)]));
  for (const level of listServerLevels(database, productIds)) {
    baseLevels.set(level.productId, { ...createEmptyLevel(level.productId), ...level });
  }
  const pendingMoves = listMovesAfter(database, productIds, lastSequenceNumber);
  saveLevels(context, getStockLevels(database, productIds), projectLevels(baseLevels, pendingMoves));
}

function decodeLevel(level: Schemas['StockLevelResponse'], epoch: string): ServerLevel {
  return {
    productId: level.product_id,
    quantity: decodeQuantity(level.quantity),
    averageCost: decodeMoney(level.average_cost),
    recentReceipts: level.recent_receipts.map(receipt => ({
      referenceId: receipt.reference_id,
      quantity: decodeQuantity(receipt.quantity),
      cost: decodeMoney(receipt.cost),
      previousQuantity: decodeQuantity(receipt.previous_quantity),
      previousAverageCost: decodeMoney(receipt.previous_average_cost),
    })),
    movedAt: decodeOptionalInstant(level.moved_at),
    countedAt: decodeOptionalInstant(level.counted_at),
    epoch,
  };
}

import type { Instant } from '@/shared/utils/dates';

import type { NewMove } from '../repositories/moveRepository';
import { createEmptyLevel, type StockLevel } from '../repositories/stockRepository';
import { applyMove } from './costing';

/** Returns `levels` as they will be on the server once it has posted `moves`. */
export function projectLevels(levels: Map<string, StockLevel>, moves: NewMove[]): StockLevel[] {
  const projectedLevels = new Map(levels);
  for (const move of moves) {
    const level = projectedLevels.get(move.productId) ?? createEmptyLevel(move.productId);
    projectedLevels.set(move.productId, {
      ...(move.type === 'count_adjust' ? projectCount(level, move) : projectMove(level, move)),
      movedAt: Math.max(level.movedAt ?? move.occurredAt, move.occurredAt),
      hasPendingMoves: true,
    });
  }
  return [...projectedLevels.values()];
}

function hasMovedAfter(level: StockLevel, instant: Instant): boolean {
  return level.movedAt !== null && level.movedAt > instant;
}

function projectMove(level: StockLevel, move: NewMove): StockLevel {
  const isIncludedInCount = level.countedAt !== null && move.occurredAt <= level.countedAt;
  const quantity = isIncludedInCount ? level.quantity - move.quantity : level.quantity;
  return { ...level, ...applyMove({ ...level, quantity }, move).balance };
}

function projectCount(level: StockLevel, count: NewMove): StockLevel {
  if (level.countedAt !== null && count.occurredAt < level.countedAt) return level;
  // The counted quantity would erase the moves made since the count, whereas its variance keeps them.
  const exactQuantity = hasMovedAfter(level, count.occurredAt) ? null : count.countedQuantity;
  return { ...level, quantity: exactQuantity ?? level.quantity + count.quantity, countedAt: count.occurredAt };
}

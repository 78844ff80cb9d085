import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

/** A purchase or an incoming transfer, with the balance that preceded it. */
export interface StockReceipt {
  referenceId: string | null;
  quantity: Thousandths;
  cost: Halalas;
  previousQuantity: Thousandths;
  previousAverageCost: Halalas;
}

const createLevelColumns = () => ({
  productId: text().primaryKey(),
  quantity: integer().notNull(),
  /** Halalas per kg or per unit, without recoverable VAT. Zero until the first receipt. */
  averageCost: integer().notNull().default(0),
  recentReceipts: text({ mode: 'json' }).$type<StockReceipt[]>().notNull().default([]),
  /** The latest instant of any move or count that the quantity includes. */
  movedAt: integer(),
  countedAt: integer(),
});

/** The stock of this device's branch: the server's level with this device's later moves applied. */
export const stockLevels = sqliteTable(
  'stock_levels',
  {
    ...createLevelColumns(),
    hasPendingMoves: integer({ mode: 'boolean' }).notNull().default(false),
    /** Whether the current crossing of the reorder level has raised its alert. */
    isAlerted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [
    index('stock_levels_pending')
      .on(table.hasPendingMoves)
      .where(sql`has_pending_moves = 1`),
  ]
);

/** The levels as they were pulled. */
export const serverLevels = sqliteTable(
  'server_levels',
  {
    ...createLevelColumns(),
    epoch: text().notNull(),
  },
  table => [index('server_levels_epoch').on(table.epoch)]
);

/** This device's recent moves. They are kept after sync for the offline history and for a server restore. */
export const localMoves = sqliteTable(
  'local_moves',
  {
    id: integer().primaryKey(),
    /** The outbox record that carries the move. */
    sequenceNumber: integer().notNull(),
    productId: text().notNull(),
    type: text().$type<Schemas['MoveType']>().notNull(),
    /** Negative when stock leaves the branch. For a count, the variance that this device expects. */
    quantity: integer().notNull(),
    /** Null for a move at the average cost. */
    cost: integer(),
    countedQuantity: integer(),
    reason: text().$type<Schemas['WasteReason']>(),
    referenceId: text(),
    occurredAt: integer().notNull(),
  },
  table => [
    index('local_moves_product').on(table.productId, table.sequenceNumber),
    index('local_moves_occurred_at').on(table.occurredAt),
  ]
);

/** At most one row: the count in progress. */
export const countDrafts = sqliteTable('count_drafts', {
  id: text().primaryKey(),
  /** Null for a full count. */
  categoryId: text(),
  startedAt: integer().notNull(),
});

export const countDraftLines = sqliteTable('count_draft_lines', {
  productId: text().primaryKey(),
  countedQuantity: integer().notNull(),
  /** The level at countedAt, as far as this device knows. */
  expectedQuantity: integer().notNull(),
  countedAt: integer().notNull(),
});

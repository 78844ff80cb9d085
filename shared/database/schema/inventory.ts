import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The stock of this device's branch. */
export const stockLevels = sqliteTable('stock_levels', {
  productId: text().primaryKey(),
  /** serverQuantity plus the product's pending moves. */
  quantity: integer().notNull(),
  serverQuantity: integer().notNull().default(0),
  averageCost: integer().notNull().default(0),
});

/** This device's moves that the last pulled levels do not include yet. */
export const pendingMoves = sqliteTable(
  'pending_moves',
  {
    id: integer().primaryKey(),
    /** The outbox record that carries the move. */
    sequenceNumber: integer().notNull(),
    productId: text().notNull(),
    quantity: integer().notNull(),
  },
  table => [index('pending_moves_product').on(table.productId)]
);

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const shifts = sqliteTable(
  'shifts',
  {
    id: text().primaryKey(),
    cashierId: text().notNull(),
    openedAt: integer().notNull(),
    openingCash: integer().notNull(),
    closedAt: integer(),
  },
  table => [index('shifts_closed_at').on(table.closedAt)]
);

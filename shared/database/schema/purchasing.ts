import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const suppliers = sqliteTable('suppliers', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  notes: text().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
});

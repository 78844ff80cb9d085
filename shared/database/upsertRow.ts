import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Inserts `row`, or updates the row that has its id. */
export function upsertRow<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
  row: Table['$inferInsert']
): void {
  database.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
}

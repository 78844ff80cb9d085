import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { prepareQuery } from './prepareQuery';

/** Returns a function that inserts one row into `table` and returns its rowid. */
export function prepareInsert<Table extends SQLiteTable>(
  table: Table
): (database: Database, row: Table['$inferInsert']) => number {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  // Wrapped in SQL, because Drizzle would encode the null of a bare placeholder as 0 or as the JSON text "null".
  const placeholders = Object.fromEntries(columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]));
  const getQuery = prepareQuery(database => database.insert<SQLiteTable>(table).values(placeholders));

  return function insertRow(database, row: Record<string, unknown>) {
    const parameters: Record<string, unknown> = {};
    for (const [key, column] of columns) {
      const value: unknown = row[key] === undefined ? column.default : row[key];
      parameters[key] = value === undefined || value === null ? null : column.mapToDriverValue(value);
    }
    return getQuery(database).run(parameters).lastInsertRowId;
  };
}

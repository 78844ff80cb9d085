import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoizeByIdentity } from '../utils/memoize';
import type { Database } from './database';
import { prepareQuery } from './prepareQuery';

const prepareReplacement = memoizeByIdentity((table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key]) => `value ->> '$.${key}'`);
  const compositeKey = getTableConfig(table).primaryKeys.flatMap(primaryKey => primaryKey.columns);
  // SQLite rewrites the index entries of every assigned column, even if its value is the same.
  const assignments = columns
    .filter(([, column]) => !column.primary && !compositeKey.some(keyColumn => keyColumn.name === column.name))
    .map(([key]) => `"${toSnakeCase(key)}" = excluded."${toSnakeCase(key)}"`);
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the condition of a join.
  const selection = sql`select ${sql.raw(values.join())} from json_each(${sql.placeholder('rows')}) where true
    on conflict do update set ${sql.raw(assignments.join())}`;
  return prepareQuery(database => database.insert(table).select(selection));
});

/** Inserts `rows`, replacing those whose primary key exists, as one JSON parameter. Not for blob columns. */
export function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][]
): void {
  if (rows.length === 0) return;
  const getQuery = prepareReplacement(table);
  getQuery(database).run({ rows: JSON.stringify(rows) });
}

import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Inserts `rows`, replacing those whose primary key exists, in one statement. The rows are bound as one JSON
 * parameter: Drizzle takes far longer to build a statement per row than SQLite takes to run it. Not for blob columns.
 */
export function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][]
): void {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table));
  const columnNames = keys.map(key => `"${toSnakeCase(key)}"`);
  const values = keys.map(key => `value ->> '$.${key}'`);
  const assignments = columnNames.map(name => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the condition of a join.
  database.run(
    sql`insert into ${table} (${sql.raw(columnNames.join())})
      select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)}) where true
      on conflict do update set ${sql.raw(assignments.join())}`
  );
}

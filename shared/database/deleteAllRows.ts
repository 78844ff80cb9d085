import { sql } from 'drizzle-orm';

import { type Database, runTransaction } from './database';

/** Empties every table of the app in one transaction. The schema and the migration journal stay. */
export function deleteAllRows(database: Database): void {
  const tables = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' and name not glob '__drizzle_*'`
  );
  runTransaction(database, () => {
    database.connection.execSync('PRAGMA defer_foreign_keys = ON');
    tables.forEach(({ name }) => database.run(sql`delete from ${sql.identifier(name)}`));
  });
}

import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import migrations from './migrations/bundle.json';
import type { SqliteConnection, SqliteResult, SqliteStatement, SqliteValue } from './SqliteConnection';
import { TableChanges } from './TableChanges';

/** Drizzle's own `transaction` is hidden: it does not roll back an asynchronous callback. */
export type Database = Omit<ExpoSQLiteDatabase, 'transaction'> & {
  connection: SqliteConnection;
  changes: TableChanges;
};

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const changes = new TableChanges();
  const orm = drizzle(createDrizzleClient(connection, changes), { casing: 'snake_case' });
  // With foreign keys on, a migration that rebuilds a table would cascade its DROP to the child rows.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = OFF');
  await migrate(orm, migrations);
  connection.execSync('PRAGMA foreign_keys = ON');
  return Object.assign(orm, { connection, changes });
}

/** Commits every write of `work`, or none if it throws. Calls can nest. An asynchronous `work` is a type error. */
export function runTransaction<Result>(
  { connection, changes }: Database,
  work: () => Result & (Result extends PromiseLike<unknown> ? never : unknown)
): Result {
  const recordRollback = changes.trackTransaction();
  connection.execSync('SAVEPOINT work');
  try {
    const result = work();
    connection.execSync('RELEASE work');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (connection.isInTransactionSync()) connection.execSync('ROLLBACK TO work; RELEASE work');
    recordRollback();
    throw error;
  }
}

function createDrizzleClient(connection: SqliteConnection, changes: TableChanges): SQLiteDatabase {
  /** Drizzle never finalizes a statement. Only that of a prepared query runs a second time, and is then kept. */
  function prepareSync(sql: string) {
    let executionCount = 0;
    let keptStatement: SqliteStatement | undefined;

    function executeStatement(execute: (statement: SqliteStatement) => SqliteResult) {
      const statement = keptStatement ?? connection.prepareSync(sql);
      if (++executionCount > 1) keptStatement = statement;
      try {
        const result = execute(statement);
        const rows = result.getAllSync();
        if (result.changes > 0 || rows.length > 0) changes.recordStatement(sql);
        return {
          changes: result.changes,
          lastInsertRowId: result.lastInsertRowId,
          getAllSync: () => rows,
          getFirstSync: () => rows[0],
        };
      } finally {
        if (!keptStatement) statement.finalizeSync();
      }
    }

    return {
      executeSync: (values: SqliteValue[]) => executeStatement(statement => statement.executeSync(values)),
      executeForRawResultSync: (values: SqliteValue[]) =>
        executeStatement(statement => statement.executeForRawResultSync(values)),
    };
  }

  return { prepareSync } as unknown as SQLiteDatabase;
}

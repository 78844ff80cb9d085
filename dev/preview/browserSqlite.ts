import { get, set } from 'idb-keyval';
import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqliteConnection, SqliteResult, SqliteValue } from '@/shared/database/SqliteConnection';

const STORAGE_KEY = 'ghalla.db';

type RowReader = (statement: Statement) => unknown;

export type BrowserSqlite = SqliteConnection & { saveToStorage: () => Promise<void> };

/** SQLite compiled to WebAssembly, saved to IndexedDB after each write. */
export async function openBrowserSqlite(): Promise<BrowserSqlite> {
  const engine = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') as string });
  const database = new engine.Database(await get<Uint8Array>(STORAGE_KEY));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveToStorage(): Promise<void> {
    const bytes = database.export();
    // export() reopens the database, which resets its pragmas.
    database.exec('PRAGMA foreign_keys = ON');
    return set(STORAGE_KEY, bytes);
  }

  /** export() fails inside a transaction, so it runs from a timer. */
  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void saveToStorage());
  }

  return {
    saveToStorage,
    execSync(sql) {
      database.exec(sql);
      scheduleSave();
    },
    // The app asks only after a failure inside a transaction, and an in-memory database never ends one by itself.
    isInTransactionSync: () => true,
    prepareSync(sql) {
      const createExecutor = (readRow: RowReader) => (parameters: SqliteValue[]) => {
        if (!sql.startsWith('select')) scheduleSave();
        return executeStatement(database, sql, parameters, readRow);
      };
      return {
        executeSync: createExecutor(statement => statement.getAsObject()),
        executeForRawResultSync: createExecutor(statement => statement.get()),
        finalizeSync: () => undefined,
      };
    },
  };
}

/** export() frees every statement, so each execution prepares its own. */
function executeStatement(
  database: Database,
  sql: string,
  parameters: SqliteValue[],
  readRow: RowReader
): SqliteResult {
  const rows: unknown[] = [];
  const statement = database.prepare(sql, parameters);
  try {
    while (statement.step()) rows.push(readRow(statement));
  } finally {
    statement.free();
  }
  const lastInsertRowId = Number(database.exec('select last_insert_rowid()')[0]?.values[0]?.[0]);
  return { changes: database.getRowsModified(), lastInsertRowId, getAllSync: () => rows };
}

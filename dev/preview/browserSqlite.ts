import { get, set } from 'idb-keyval';
import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqliteConnection, SqliteResult, SqliteValue } from '@/shared/database/SqliteConnection';

const STORAGE_KEY = 'ghalla.db';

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
      const statement = database.prepare(sql);
      if (!sql.startsWith('select')) scheduleSave();
      return {
        executeSync: parameters => executeStatement(database, statement, parameters, () => statement.getAsObject()),
        executeForRawResultSync: parameters => executeStatement(database, statement, parameters, () => statement.get()),
        finalizeSync: () => statement.free(),
      };
    },
  };
}

function executeStatement(
  database: Database,
  statement: Statement,
  parameters: SqliteValue[],
  readRow: () => unknown
): SqliteResult {
  const rows: unknown[] = [];
  statement.bind(parameters);
  while (statement.step()) rows.push(readRow());
  const lastInsertRowId = Number(database.exec('select last_insert_rowid()')[0]?.values[0]?.[0]);
  return { changes: database.getRowsModified(), lastInsertRowId, getAllSync: () => rows };
}

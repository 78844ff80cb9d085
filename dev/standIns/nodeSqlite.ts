import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection, SqliteResult, SqliteValue } from '@/shared/database/SqliteConnection';

/** Real SQLite under Node, behind the part of expo-sqlite's interface that the app uses. */
export function openNodeSqlite(path = ':memory:'): SqliteConnection & { close: () => void } {
  const database = new DatabaseSync(path);
  return {
    close: () => database.close(),
    execSync: sql => database.exec(sql),
    isInTransactionSync: () => database.isTransaction,
    prepareSync(sql) {
      const statement = database.prepare(sql);

      function executeStatement(parameters: SqliteValue[], returnsArrays: boolean): SqliteResult {
        if (/^(insert|update|delete) /.test(sql) && !sql.includes(' returning ')) {
          const { changes, lastInsertRowid } = statement.run(...parameters);
          return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid), getAllSync: () => [] };
        }
        statement.setReturnArrays(returnsArrays);
        const rows = [...statement.all(...parameters)];
        return { changes: 0, lastInsertRowId: 0, getAllSync: () => rows };
      }

      return {
        executeSync: parameters => executeStatement(parameters, false),
        executeForRawResultSync: parameters => executeStatement(parameters, true),
        // node:sqlite finalizes a statement when it is garbage collected.
        finalizeSync: () => undefined,
      };
    },
  };
}

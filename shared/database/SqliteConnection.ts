export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteResult {
  readonly changes: number;
  readonly lastInsertRowId: number;
  getAllSync(): unknown[];
}

export interface SqliteStatement {
  /** Rows are objects keyed by column name. */
  executeSync(parameters: SqliteValue[]): SqliteResult;
  /** Rows are arrays of values. */
  executeForRawResultSync(parameters: SqliteValue[]): SqliteResult;
  finalizeSync(): void;
}

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqliteConnection {
  execSync(sql: string): void;
  prepareSync(sql: string): SqliteStatement;
  isInTransactionSync(): boolean;
}

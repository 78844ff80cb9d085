import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { decodeRows } from './decodeRows';
import { inJsonArray } from './inJsonArray';

interface CacheState<Row> {
  /** The table's revision up to which every change is in `rows` or in `staleKeys`. */
  revision: number;
  rows: Map<string, Row>;
  staleKeys: Set<string>;
}

/** A whole table in memory. It reads again only the rows that `updateRows` names, and all after any other write. */
export class RowCache<Table extends SQLiteTable, Row = Table['$inferSelect']> {
  private readonly statesByDatabase = new WeakMap<Database, CacheState<Row>>();

  constructor(
    private readonly table: Table,
    private readonly keyColumn: SQLiteColumn,
    private readonly getKey: (row: NoInfer<Row>) => string
  ) {}

  /** Returns a new map after a write. An unchanged row keeps its identity. */
  getRows(database: Database): ReadonlyMap<string, Row> {
    const state = this.findCurrentState(database);
    if (state?.staleKeys.size === 0) return state.rows;
    const rows = new Map(state?.rows);
    const condition = state && inJsonArray(this.keyColumn, [...state.staleKeys]);
    const query = database.select().from<SQLiteTable>(this.table).where(condition);
    const freshRows = decodeRows(getTableColumns<SQLiteTable>(this.table), query.values()) as Row[];
    for (const row of freshRows) rows.set(this.getKey(row), row);
    this.statesByDatabase.set(database, { revision: this.getRevision(database), rows, staleKeys: new Set() });
    return rows;
  }

  /** `write` inserts or updates rows, and returns their keys. */
  updateRows(database: Database, write: () => string[]): void {
    const state = this.findCurrentState(database);
    const keys = write();
    if (!state) return;
    state.revision = this.getRevision(database);
    for (const key of keys) state.staleKeys.add(key);
  }

  private findCurrentState(database: Database): CacheState<Row> | undefined {
    const state = this.statesByDatabase.get(database);
    return state?.revision === this.getRevision(database) ? state : undefined;
  }

  private getRevision(database: Database): number {
    return database.changes.getRevision([this.table]);
  }
}

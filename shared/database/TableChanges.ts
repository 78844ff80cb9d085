import { getTableName, type Table } from 'drizzle-orm';

const WRITE_STATEMENT_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

/** Counts the writes to each table, so that screens and caches know when to read again. */
export class TableChanges {
  private readonly writeCounts = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private isNotificationScheduled = false;

  /** Returns a number that grows with every write to one of `tables`. */
  getRevision(tables: readonly Table[]): number {
    return tables.reduce((sum, table) => sum + (this.writeCounts.get(getTableName(table)) ?? 0), 0);
  }

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  recordStatement(sql: string): void {
    const tableName = WRITE_STATEMENT_PATTERN.exec(sql)?.[1];
    if (tableName) this.recordWrite(tableName);
  }

  /** Returns a function to call after a rollback, which changes each table written since this call once more. */
  trackTransaction(): () => void {
    const initialCounts = new Map(this.writeCounts);
    return () => {
      for (const [tableName, writeCount] of this.writeCounts) {
        if (writeCount !== initialCounts.get(tableName)) this.recordWrite(tableName);
      }
    };
  }

  private recordWrite(tableName: string): void {
    this.writeCounts.set(tableName, (this.writeCounts.get(tableName) ?? 0) + 1);
    this.scheduleNotification();
  }

  /** Transactions are synchronous, so a microtask runs only after the commit or the rollback. */
  private scheduleNotification(): void {
    if (this.isNotificationScheduled) return;
    this.isNotificationScheduled = true;
    void Promise.resolve().then(() => {
      this.isNotificationScheduled = false;
      this.listeners.forEach(listener => listener());
    });
  }
}

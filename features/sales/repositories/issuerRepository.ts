import { type Database, runTransaction } from '@/shared/database/database';
import { issuers } from '@/shared/database/schema/sales';

export type Issuer = typeof issuers.$inferSelect;

export function listIssuers(database: Database): Issuer[] {
  return database.select().from(issuers).all();
}

export function replaceIssuers(database: Database, rows: Issuer[]): void {
  runTransaction(database, () => {
    database.delete(issuers).run();
    if (rows.length > 0) database.insert(issuers).values(rows).run();
  });
}

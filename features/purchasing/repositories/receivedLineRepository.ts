/** Queries on the lines of received purchases. Drafts and reversed purchases are excluded. */
import { and, desc, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { decodeRows } from '@/shared/database/decodeRows';
import { purchaseLines, purchases } from '@/shared/database/schema/purchasing';
import type { Instant } from '@/shared/utils/dates';

import type { PurchaseLine, VatMode } from './purchaseRepository';

export type ReceivedLine = PurchaseLine & { vatMode: VatMode; receivedAt: Instant };

const LINE_COLUMNS = {
  ...getTableColumns(purchaseLines),
  vatMode: purchases.vatMode,
  receivedAt: purchases.receivedAt,
};
const LATEST_RECEIVED_AT = sql<Instant>`max(${purchases.receivedAt})`;
const EARLIEST_RECEIVED_AT = sql<Instant>`min(${purchases.receivedAt})`;

export function findLastLine(database: Database, productId: string): ReceivedLine | undefined {
  return listLinePerProduct(database, LATEST_RECEIVED_AT, eq(purchaseLines.productId, productId))[0];
}

export function listLastLines(database: Database, supplierId?: string): ReceivedLine[] {
  return listLinePerProduct(
    database,
    LATEST_RECEIVED_AT,
    supplierId ? eq(purchases.supplierId, supplierId) : undefined
  );
}

export function listFirstLinesSince(database: Database, instant: Instant): ReceivedLine[] {
  return listLinePerProduct(database, EARLIEST_RECEIVED_AT, gte(purchases.receivedAt, instant));
}

/** With a single min() or max() in `receivedAt`, SQLite takes the other columns from the row that has that value. */
function listLinePerProduct(database: Database, receivedAt: SQL<Instant>, condition?: SQL): ReceivedLine[] {
  const rows = database
    .select({ ...LINE_COLUMNS, receivedAt })
    .from(purchaseLines)
    .innerJoin(purchases, eq(purchases.id, purchaseLines.purchaseId))
    .where(and(eq(purchases.status, 'received'), condition))
    .groupBy(purchaseLines.productId)
    .orderBy(desc(receivedAt), purchaseLines.lineIndex)
    .values();
  return decodeRows(LINE_COLUMNS, rows) as ReceivedLine[];
}

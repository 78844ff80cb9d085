import { and, eq, inArray, isNotNull, isNull, lt, ne, notExists, or, type SQL, sql } from 'drizzle-orm';
import { alias, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/shared/database/database';
import { documents } from '@/shared/database/schema/invoicing';
import { sales } from '@/shared/database/schema/sales';
import { shifts } from '@/shared/database/schema/shifts';
import { outbox } from '@/shared/database/schema/sync';
import type { Instant } from '@/shared/utils/dates';

const otherDocuments = alias(documents, 'other_documents');
const originalSales = alias(sales, 'original_sales');

/** Deletes up to `limit` sales with their documents. A sale that ZATCA once rejected is never deleted. */
export function deleteReportedSales(database: Database, issuedBefore: Instant, limit: number): void {
  const isUnfinished = or(ne(otherDocuments.zatcaState, 'reported'), isNotNull(otherDocuments.task));
  const rows = database
    .select({ id: sales.id })
    .from(documents)
    .innerJoin(sales, eq(sales.id, documents.saleId))
    .where(
      and(
        eq(documents.zatcaState, 'reported'),
        eq(documents.isReplaced, false),
        lt(documents.effectiveAt, issuedBefore),
        hasNoRow(database, otherDocuments, and(eq(otherDocuments.saleId, sales.id), isUnfinished)),
        hasNoRow(database, outbox, eq(outbox.sequenceNumber, sales.sequenceNumber)),
        hasNoRow(database, shifts, and(eq(shifts.id, sales.shiftId), isNull(shifts.closedAt))),
        // Without its credit note, an invoice could be refunded again.
        hasNoRow(database, originalSales, eq(originalSales.id, sales.originalSaleId))
      )
    )
    .orderBy(documents.effectiveAt)
    .limit(limit)
    .all();
  if (rows.length === 0) return;
  const saleIds = rows.map(row => row.id);
  database.delete(documents).where(inArray(documents.saleId, saleIds)).run();
  database.delete(sales).where(inArray(sales.id, saleIds)).run();
}

/** A shift stays for as long as one of its sales does. */
export function deleteClosedShifts(database: Database, closedBefore: Instant): void {
  const hasNoSale = hasNoRow(database, sales, eq(sales.shiftId, shifts.id));
  database
    .delete(shifts)
    .where(and(lt(shifts.closedAt, closedBefore), hasNoSale))
    .run();
}

function hasNoRow(database: Database, table: SQLiteTable, condition: SQL | undefined): SQL {
  return notExists(
    database
      .select({ constant: sql`1` })
      .from(table)
      .where(condition)
  );
}

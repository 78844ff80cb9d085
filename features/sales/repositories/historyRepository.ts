import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { IssuedDocument } from '@/features/invoicing/repositories/documentRepository';
import type { Database } from '@/shared/database/database';
import type { OutboxStatus } from '@/shared/database/outbox';
import { documents } from '@/shared/database/schema/invoicing';
import { sales } from '@/shared/database/schema/sales';
import { outbox } from '@/shared/database/schema/sync';
import type { Instant } from '@/shared/utils/dates';

export interface HistoryEntry {
  sale: typeof sales.$inferSelect;
  /** Null once the acknowledged record has been deleted. */
  recordStatus: OutboxStatus | null;
  zatcaState: IssuedDocument['zatcaState'];
  refundState: 'voided' | 'returned' | null;
}

export interface HistoryFilter {
  saleId?: string;
  shiftId?: string;
  invoiceNumber?: string;
}

const latestZatcaState = sql<HistoryEntry['zatcaState']>`(
  select zatca_state from ${documents} where sale_id = ${sales.id} order by signing_index desc limit 1
)`;
const refundState = sql<HistoryEntry['refundState']>`(
  select iif(note.is_void, 'voided', 'returned') from ${sales} as note where note.original_sale_id = ${sales.id} limit 1
)`;

/** Newest first, by sequence number, which a change of the device's clock cannot reorder. */
export function listHistoryEntries(database: Database, filter: HistoryFilter, limit: number): HistoryEntry[] {
  const { saleId, shiftId, invoiceNumber } = filter;
  return database
    .select({ sale: sales, recordStatus: outbox.status, zatcaState: latestZatcaState, refundState })
    .from(sales)
    .leftJoin(outbox, eq(outbox.sequenceNumber, sales.sequenceNumber))
    .where(
      and(
        saleId ? eq(sales.id, saleId) : undefined,
        shiftId ? eq(sales.shiftId, shiftId) : undefined,
        invoiceNumber ? eq(sales.invoiceNumber, invoiceNumber) : undefined
      )
    )
    .orderBy(desc(sales.sequenceNumber))
    .limit(limit)
    .all();
}

/** `issuedAt` is truncated to the second, as in a QR code. A replaced document still finds its sale. */
export function findSaleIdByHash(database: Database, issuedAt: Instant, invoiceHash: string): string | undefined {
  return database
    .select({ saleId: documents.saleId })
    .from(documents)
    .where(and(between(documents.issuedAt, issuedAt, issuedAt + 999), eq(documents.invoiceHash, invoiceHash)))
    .get()?.saleId;
}

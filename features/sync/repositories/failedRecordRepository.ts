import { count, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { outbox } from '@/shared/database/schema/sync';
import type { Instant } from '@/shared/utils/dates';

export interface FailedRecord {
  id: string;
  type: string;
  /** An invoice number or a name. It can be empty. */
  subject: string;
  errorCode: string | null;
  occurredAt: Instant;
}

export function countFailedRecords(database: Database): number {
  return database.select({ count: count() }).from(outbox).where(eq(outbox.status, 'failed')).get()?.count ?? 0;
}

/** Newest first. */
export function listFailedRecords(database: Database, limit: number): FailedRecord[] {
  const { id, type, errorCode, occurredAt, payload } = outbox;
  const subject = sql`coalesce(${payload} ->> 'invoice_number', ${payload} ->> 'name_ar', ${payload} ->> 'name', '')`;
  return database
    .select({ id, type, errorCode, occurredAt, subject: subject.mapWith(String) })
    .from(outbox)
    .where(eq(outbox.status, 'failed'))
    .orderBy(desc(outbox.sequenceNumber))
    .limit(limit)
    .all();
}

import { and, count, gte, inArray, lt, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { documents } from '@/shared/database/schema/invoicing';
import { DAY_MS, parseDate } from '@/shared/utils/dates';

import type { IssuedDocument } from './documentRepository';

/** Saudi calendar dates as YYYY-MM-DD, both inclusive. */
export interface ArchivePeriod {
  startDate: string;
  endDate: string;
}

export function countDocumentsInPeriod(database: Database, period: ArchivePeriod): number {
  return database.select({ count: count() }).from(documents).where(isInPeriod(period)).get()?.count ?? 0;
}

export function listSigningIndexes(database: Database, period: ArchivePeriod, offset: number, limit: number): number[] {
  const { signingIndex } = documents;
  const query = database.select({ signingIndex }).from(documents).where(isInPeriod(period));
  return query
    .orderBy(signingIndex)
    .limit(limit)
    .offset(offset)
    .all()
    .map(row => row.signingIndex);
}

export function listDocumentsByIndex(database: Database, signingIndexes: number[]): IssuedDocument[] {
  return database.select().from(documents).where(inArray(documents.signingIndex, signingIndexes)).all();
}

function isInPeriod({ startDate, endDate }: ArchivePeriod): SQL | undefined {
  return and(
    // Naming every value of the two leading columns lets SQLite use the index documents_state.
    inArray(documents.zatcaState, ['pending', 'reported', 'rejected']),
    inArray(documents.isReplaced, [false, true]),
    gte(documents.effectiveAt, parseDate(startDate)),
    lt(documents.effectiveAt, parseDate(endDate) + DAY_MS)
  );
}

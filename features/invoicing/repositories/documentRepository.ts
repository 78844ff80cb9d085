import { desc, eq } from 'drizzle-orm';

import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { documents } from '@/shared/database/schema/invoicing';
import { requireValue } from '@/shared/utils/errors';

export type IssuedDocument = typeof documents.$inferSelect;

export function insertDocument(database: Database, row: typeof documents.$inferInsert): void {
  database.insert(documents).values(row).run();
}

/** A sale has several documents once a rejected one is replaced, and shows the state of the latest. */
export function getLatestDocument(database: Database, saleId: string): IssuedDocument {
  const row = database
    .select()
    .from(documents)
    .where(eq(documents.saleId, saleId))
    .orderBy(desc(documents.signingIndex))
    .limit(1)
    .get();
  return requireValue(row, `a document for saleId=${saleId}`);
}

export function saveDocumentState(
  database: Database,
  { document_id, state, messages }: Schemas['DocumentState']
): void {
  database.update(documents).set({ zatcaState: state, messages }).where(eq(documents.id, document_id)).run();
}

export function findOldestPendingTime(database: Database): number | undefined {
  return database
    .select({ issuedAt: documents.issuedAt })
    .from(documents)
    .where(eq(documents.zatcaState, 'pending'))
    .orderBy(documents.issuedAt)
    .limit(1)
    .get()?.issuedAt;
}

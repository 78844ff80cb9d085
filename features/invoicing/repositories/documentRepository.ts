import { and, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { prepareInsert } from '@/shared/database/prepareInsert';
import { documents } from '@/shared/database/schema/invoicing';
import { decodeInstant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';

export type IssuedDocument = typeof documents.$inferSelect;
export type PendingDocument = Pick<IssuedDocument, 'effectiveAt' | 'fault'>;

export const insertDocument = prepareInsert(documents);

/** A sale has several documents once a rejected one is replaced, and shows the state of the latest. */
export function findLatestDocument(database: Database, saleId: string): IssuedDocument | undefined {
  return database
    .select()
    .from(documents)
    .where(eq(documents.saleId, saleId))
    .orderBy(desc(documents.signingIndex))
    .limit(1)
    .get();
}

export function getLatestDocument(database: Database, saleId: string): IssuedDocument {
  return requireValue(findLatestDocument(database, saleId), `a document for saleId=${saleId}`);
}

export function findOldestPendingDocument(database: Database): PendingDocument | undefined {
  return database
    .select({ effectiveAt: documents.effectiveAt, fault: documents.fault })
    .from(documents)
    .where(isCurrentInState('pending'))
    .orderBy(documents.effectiveAt)
    .limit(1)
    .get();
}

/** Replaced documents are not counted. */
export function countDocuments(database: Database, state: 'pending' | 'rejected'): number {
  return database.select({ count: count() }).from(documents).where(isCurrentInState(state)).get()?.count ?? 0;
}

export function listDocumentsWithTask(
  database: Database,
  task: NonNullable<IssuedDocument['task']>,
  limit: number
): IssuedDocument[] {
  return database
    .select()
    .from(documents)
    .where(eq(documents.task, task))
    .orderBy(documents.signingIndex)
    .limit(limit)
    .all();
}

/** A decision is final: a restored server that calls the document pending does not undo it. */
export function saveDocumentState(database: Database, change: Schemas['DocumentState']): void {
  const isUndecided = change.state === 'pending' ? eq(documents.zatcaState, 'pending') : undefined;
  database
    .update(documents)
    .set({
      zatcaState: change.state,
      messages: change.messages,
      fault: change.fault,
      awaitedInvoiceNumber: change.awaited_invoice_number,
      effectiveAt: decodeInstant(change.effective_at),
      task: change.is_resubmission_requested ? 'replace' : null,
    })
    .where(and(eq(documents.id, change.document_id), eq(documents.isReplaced, false), isUndecided))
    .run();
}

export function markDocumentReplaced(database: Database, documentId: string): void {
  database
    .update(documents)
    .set({ isReplaced: true, task: sql`nullif(${documents.task}, 'replace')` })
    .where(eq(documents.id, documentId))
    .run();
}

/** The pull that follows a restore clears the mark of each decision that the server still has. */
export function markDecisionsForUpload(database: Database): void {
  const isDecided = inArray(documents.zatcaState, ['reported', 'rejected']);
  database.update(documents).set({ task: 'upload_decision' }).where(isDecided).run();
}

export function markDecisionsUploaded(database: Database, documentIds: string[]): void {
  database.update(documents).set({ task: null }).where(inArray(documents.id, documentIds)).run();
}

function isCurrentInState(state: IssuedDocument['zatcaState']): SQL | undefined {
  return and(eq(documents.zatcaState, state), eq(documents.isReplaced, false));
}

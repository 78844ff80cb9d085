import { type ApiClient, readData } from '@/shared/api/client';
import type { Database } from '@/shared/database/database';

import { listDocumentsWithTask, markDecisionsUploaded } from '../repositories/documentRepository';

const UPLOAD_BATCH_SIZE = 200;

/** Runs before a push, so that a restored server does not send the replayed documents to ZATCA a second time. */
export async function uploadPriorDecisions(database: Database, api: ApiClient): Promise<void> {
  for (;;) {
    const batch = listDocumentsWithTask(database, 'upload_decision', UPLOAD_BATCH_SIZE);
    if (batch.length === 0) return;
    const decisions = batch.map(({ id, zatcaState, messages }) => ({
      document_id: id,
      is_accepted: zatcaState === 'reported',
      messages,
    }));
    await readData(api.POST('/zatca/prior-decisions', { body: { decisions } }));
    const documentIds = batch.map(({ id }) => id);
    markDecisionsUploaded(database, documentIds);
  }
}

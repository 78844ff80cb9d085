import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { saveDocumentState } from '../repositories/documentRepository';
import { resetLatestSigningTime } from './clockCheck';

export function applyZatcaChanges(context: ServiceContext, page: PullPage): void {
  page.changes.zatca.document_states.forEach(state => saveDocumentState(context.database, state));
  // The pull has measured the clock against the server, which is the better reference.
  resetLatestSigningTime(context);
}

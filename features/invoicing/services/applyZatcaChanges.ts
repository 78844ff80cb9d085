import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { saveDocumentState } from '../repositories/documentRepository';

export function applyZatcaChanges({ database }: ServiceContext, page: PullPage): void {
  page.changes.zatca.document_states.forEach(state => saveDocumentState(database, state));
}

import { useDevice } from '@/features/auth/hooks/useDevice';
import { documents } from '@/shared/database/schema/invoicing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { countDocuments, findOldestPendingDocument } from '../repositories/documentRepository';
import { findTaxAlert, type TaxAlert } from '../services/taxAlerts';
import { useServerTime } from './useServerTime';

export function useDocumentCount(state: 'pending' | 'rejected'): number {
  return useLiveQuery([documents], countDocuments, state);
}

/** Reads only the local database, so it works offline. */
export function useTaxAlert(): TaxAlert | undefined {
  const { certificateExpiresAt } = useDevice();
  const oldestPending = useLiveQuery([documents], findOldestPendingDocument);
  const rejectedCount = useDocumentCount('rejected');
  return findTaxAlert({ oldestPending, rejectedCount, certificateExpiresAt }, useServerTime());
}

import type { Branch } from '@/features/stores/repositories/storeRepository';
import { branches } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { listDestinationBranches } from '../services/transfers';

export function useDestinationBranches(): Branch[] {
  return useLiveQuery([branches], listDestinationBranches);
}

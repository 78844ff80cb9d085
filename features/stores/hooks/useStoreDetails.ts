import { branches, stores } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import {
  type Branch,
  getBranch,
  getStore,
  listActiveBranches,
  listBranches,
  type Store,
} from '../repositories/storeRepository';

export function useStoreDetails(): Store {
  return useLiveQuery([stores], getStore);
}

export function useBranch(): Branch {
  return useLiveQuery([branches], getBranch);
}

export function useActiveBranches(): Branch[] {
  return useLiveQuery([branches], listActiveBranches);
}

export function useAllBranches(): Branch[] {
  return useLiveQuery([branches], listBranches);
}

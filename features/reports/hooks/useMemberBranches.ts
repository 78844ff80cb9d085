import { useMember } from '@/features/auth/hooks/useMember';
import { branches } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type BranchOption, listBranchOptions } from '../repositories/localReportRepository';

export function useMemberBranches(): BranchOption[] {
  const { role, branchIds } = useMember();
  return useLiveQuery([branches], listBranchOptions).filter(({ id }) => role === 'owner' || branchIds.includes(id));
}

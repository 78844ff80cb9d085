import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';

import { fetchAccount } from '../services/account';

export function useAccount(): UseQueryResult<Schemas['AccountResponse']> {
  const context = useServices();
  return useQuery({ queryKey: ['account'], queryFn: () => fetchAccount(context) });
}

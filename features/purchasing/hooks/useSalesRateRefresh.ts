import { useEffect } from 'react';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { useServices } from '@/shared/context/useServices';

import { startSalesRateRefresh } from '../services/salesRates';

/** Mounted once, so that the buying list has recent figures even if it is first opened offline. */
export function useSalesRateRefresh(): void {
  const context = useServices();
  const isManager = useHasRole('manager');
  useEffect(() => (isManager ? startSalesRateRefresh(context) : undefined), [context, isManager]);
}

import { useHasRole, useMember } from '@/features/auth/hooks/useMember';
import { cashMovements, shifts } from '@/shared/database/schema/shifts';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type CashMovement, listCashMovements } from '../repositories/cashMovementRepository';
import { type ClosedShift, getClosedShift, listClosedShifts } from '../repositories/shiftRepository';

export function useCashMovements(shiftId: string): CashMovement[] {
  return useLiveQuery([cashMovements], listCashMovements, shiftId);
}

export function useClosedShift(shiftId: string): ClosedShift {
  return useLiveQuery([shifts], getClosedShift, shiftId);
}

/** A cashier gets only their own shifts. */
export function useClosedShifts(limit: number): ClosedShift[] {
  const member = useMember();
  const cashierId = useHasRole('manager') ? undefined : member.id;
  return useLiveQuery([shifts], listClosedShifts, limit, cashierId);
}

import { shifts } from '@/shared/database/schema/shifts';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { findOpenShift, type Shift } from '../repositories/shiftRepository';

export function useOpenShift(): Shift | undefined {
  return useLiveQuery([shifts], findOpenShift);
}

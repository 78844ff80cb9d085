import { sales } from '@/shared/database/schema/sales';
import { shifts } from '@/shared/database/schema/shifts';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { aggregateShiftSales } from '../repositories/shiftSalesRepository';
import type { Printout } from '../services/printout';
import { buildShiftPrintout } from '../services/shiftPrintout';

export function useInvoiceCount(shiftId: string): number {
  return useLiveQuery([sales], aggregateShiftSales, shiftId, 'invoice').count;
}

export function useShiftPrintout(shiftId: string): Printout {
  return useLiveQuery([shifts], buildShiftPrintout, shiftId);
}

import { sales } from '@/shared/database/schema/sales';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { listCreditNotes } from '../repositories/saleRepository';
import { getRefundableSale, type RefundableSale } from '../services/refundableSale';

export function useRefundableSale(saleId: string): RefundableSale {
  return useLiveQuery([sales], getRefundableSale, saleId);
}

export function useCreditNotes(saleId: string): ReturnType<typeof listCreditNotes> {
  return useLiveQuery([sales], listCreditNotes, saleId);
}

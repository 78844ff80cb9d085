import { documents } from '@/shared/database/schema/invoicing';
import { sales } from '@/shared/database/schema/sales';
import { outbox } from '@/shared/database/schema/sync';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { getReceipt, type Receipt } from '../services/receipt';

export function useReceipt(saleId: string): Receipt {
  return useLiveQuery([sales, documents, outbox], getReceipt, saleId);
}

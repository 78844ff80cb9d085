import { documents } from '@/shared/database/schema/invoicing';
import { sales } from '@/shared/database/schema/sales';
import { outbox } from '@/shared/database/schema/sync';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import type { Printout } from '../services/printout';
import { getReceipt, type Receipt } from '../services/receipt';
import { buildReceiptPrintout } from '../services/receiptPrintout';

export function useReceipt(saleId: string): Receipt {
  return useLiveQuery([sales, documents, outbox], getReceipt, saleId);
}

export function useReceiptPrintout(saleId: string): Printout {
  return useLiveQuery([documents], buildReceiptPrintout, saleId);
}

import type { Database } from '@/shared/database/database';
import { RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';

import { getSale, type Payment, sumReturnedQuantities } from '../repositories/saleRepository';
import type { RefundableLine } from './refundAmounts';

/** An invoice of this device or of a retired one, with what has been returned of each line. */
export interface RefundableSale {
  id: string;
  invoiceNumber: string;
  discount: Halalas;
  lines: RefundableLine[];
  payments: Pick<Payment, 'method' | 'amount'>[];
}

export function getRefundableSale(database: Database, saleId: string): RefundableSale {
  const sale = getSale(database, saleId);
  if (sale.type !== 'invoice')
    throw new RuleError('sales.serverErrors.not_an_invoice', `saleId=${saleId} is a credit note`);
  return addLocalReturns(database, { ...sale, lines: sale.lines.map(line => ({ ...line, returnedQuantity: 0 })) });
}

/** Adds the quantities on this device's credit notes, synced or not. */
export function addLocalReturns(database: Database, sale: RefundableSale): RefundableSale {
  const quantities = sumReturnedQuantities(database, sale.id);
  const lines = sale.lines.map((line, index) => ({
    ...line,
    returnedQuantity: line.returnedQuantity + (quantities.get(index) ?? 0),
  }));
  return { ...sale, lines };
}

export function canVoidSale(sale: RefundableSale): boolean {
  return sale.lines.every(line => line.returnedQuantity === 0);
}

import type { InvoiceContent } from '@/features/invoicing/services/invoiceContent';
import type { Database } from '@/shared/database/database';
import { requireValue } from '@/shared/utils/errors';

import { findSale, type NewSale } from '../repositories/saleRepository';

/** The content of a stored invoice or credit note, from which a replacement document is signed. */
export function buildInvoiceContent(database: Database, saleId: string): Omit<InvoiceContent, 'seller'> {
  return convertToInvoiceContent(requireValue(findSale(database, saleId), `sale ${saleId}`));
}

export function convertToInvoiceContent(sale: Omit<NewSale, 'sequenceNumber'>): Omit<InvoiceContent, 'seller'> {
  const { type, invoiceNumber, issuedAt, lines, discount, originalInvoiceNumber, reason } = sale;
  return {
    type,
    invoiceNumber,
    issuedAt,
    lines,
    discount,
    paymentMethods: sale.payments.map(payment => payment.method),
    correction: originalInvoiceNumber && reason ? { originalInvoiceNumber, reason } : undefined,
  };
}

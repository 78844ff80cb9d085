import type { InvoiceContent } from '@/features/invoicing/services/invoiceContent';
import type { Database } from '@/shared/database/database';

import { getSale, type NewSale } from '../repositories/saleRepository';

/** The content of a stored invoice or credit note, from which a replacement document is signed. */
export function buildInvoiceContent(database: Database, saleId: string): Omit<InvoiceContent, 'seller'> {
  return convertToInvoiceContent(getSale(database, saleId));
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

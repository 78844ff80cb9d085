import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';
import type { SellMode } from '@/shared/utils/quantity';

/** Invoices and credit notes. Amounts and quantities are non-negative in both. */
export const sales = sqliteTable(
  'sales',
  {
    id: text().primaryKey(),
    type: text({ enum: ['invoice', 'credit_note'] }).notNull(),
    shiftId: text().notNull(),
    cashierId: text().notNull(),
    invoiceNumber: text().notNull().unique(),
    issuedAt: integer().notNull(),
    /** The cart discount, including VAT. */
    discount: integer().notNull(),
    subtotal: integer().notNull(),
    vat: integer().notNull(),
    total: integer().notNull(),
    /** The invoice that a credit note refunds. It is not in this table if a retired device issued it. */
    originalSaleId: text(),
    originalInvoiceNumber: text(),
    reason: text(),
    /** True for a credit note that cancels its whole invoice. */
    isVoid: integer({ mode: 'boolean' }).notNull().default(false),
    /** The outbox record that carries the sale. */
    sequenceNumber: integer().notNull(),
  },
  table => [
    index('sales_shift').on(table.shiftId, table.sequenceNumber),
    index('sales_issued_at').on(table.issuedAt),
    index('sales_sequence_number').on(table.sequenceNumber),
    index('sales_original')
      .on(table.originalSaleId)
      .where(sql`original_sale_id is not null`),
  ]
);

export const saleLines = sqliteTable(
  'sale_lines',
  {
    saleId: text()
      .notNull()
      .references(() => sales.id, { onDelete: 'cascade' }),
    lineIndex: integer().notNull(),
    productId: text().notNull(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    sellMode: text().$type<SellMode>().notNull(),
    quantity: integer().notNull(),
    unitPrice: integer().notNull(),
    discount: integer().notNull(),
    /** Including VAT, after the line discount and before the cart discount. */
    total: integer().notNull(),
    /** The invoice line that a credit note line refunds. */
    originalLineIndex: integer(),
  },
  table => [primaryKey({ columns: [table.saleId, table.lineIndex] })]
);

export const payments = sqliteTable(
  'payments',
  {
    saleId: text()
      .notNull()
      .references(() => sales.id, { onDelete: 'cascade' }),
    paymentIndex: integer().notNull(),
    method: text().$type<Schemas['PaymentMethod']>().notNull(),
    amount: integer().notNull(),
    tendered: integer(),
    cardReference: text(),
  },
  table => [primaryKey({ columns: [table.saleId, table.paymentIndex] })]
);

/** The store's other devices, so that one of their receipts can be identified offline. */
export const issuers = sqliteTable('issuers', {
  invoicePrefix: text().primaryKey(),
  label: text().notNull(),
  branchName: text().notNull(),
  /** Base64 of the DER public key of each production certificate, as in QR tag 8. */
  publicKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
  isRetired: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row. */
export const printerSettings = sqliteTable('printer_settings', {
  id: integer().primaryKey(),
  paperSize: text({ enum: ['58mm', '80mm', 'a4'] }).notNull(),
  isAutoPrintEnabled: integer({ mode: 'boolean' }).notNull(),
});

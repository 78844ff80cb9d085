import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';

/** The seller as it appears on one document. Later edits to the store or branch do not change it. */
export interface Seller {
  nameAr: string;
  nameEn: string;
  vatNumber: string;
  crNumber: string;
  branchName: string;
  street: string;
  buildingNumber: string;
  district: string;
  city: string;
  postalCode: string;
}

/** The production certificate of a device and the end of its hash chain. */
export const signingChains = sqliteTable('signing_chains', {
  deviceId: text().primaryKey(),
  certificate: text().notNull(),
  /** Names the private key in secure storage. */
  keyId: text().notNull(),
  /** The invoice counter value (ICV). It counts every document and restarts with a new certificate. */
  lastIcv: integer().notNull(),
  lastInvoiceHash: text().notNull(),
  /** The numeric part of the last invoice number. It skips replacements and never restarts. */
  lastInvoiceSerial: integer().notNull().default(0),
});

export const documents = sqliteTable(
  'documents',
  {
    /** Signing order, across certificates. */
    signingIndex: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    saleId: text().notNull(),
    invoiceNumber: text().notNull(),
    icv: integer().notNull(),
    issuedAt: integer().notNull(),
    zatcaState: text().$type<Schemas['ZatcaState']>().notNull().default('pending'),
    messages: text({ mode: 'json' }).$type<Schemas['ZatcaMessage'][]>().notNull().default([]),
    invoiceHash: text().notNull(),
    qrPayload: text().notNull(),
    seller: text({ mode: 'json' }).$type<Seller>().notNull(),
    xml: text().notNull(),
  },
  table => [index('documents_sale').on(table.saleId), index('documents_state').on(table.zatcaState, table.issuedAt)]
);

import { sql } from 'drizzle-orm';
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
  /** The highest clock value at which a document was signed, since the clock was last checked. */
  latestSigningTime: integer().notNull().default(0),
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
    /** The time of issue by the server's clock. It differs from issuedAt if the device's clock was wrong. */
    effectiveAt: integer().notNull(),
    zatcaState: text().$type<Schemas['ZatcaState']>().notNull().default('pending'),
    messages: text({ mode: 'json' }).$type<Schemas['ZatcaMessage'][]>().notNull().default([]),
    awaitedInvoiceNumber: text(),
    fault: text().$type<Schemas['ReportingFault']>(),
    /**
     * What the device still has to do: sign a replacement that a manager asked for, or send ZATCA's decision to a
     * server that lost it in a restore.
     */
    task: text({ enum: ['replace', 'upload_decision'] }),
    isReplaced: integer({ mode: 'boolean' }).notNull().default(false),
    invoiceHash: text().notNull(),
    qrPayload: text().notNull(),
    seller: text({ mode: 'json' }).$type<Seller>().notNull(),
    xml: text().notNull(),
  },
  table => [
    index('documents_sale').on(table.saleId),
    index('documents_state').on(table.zatcaState, table.isReplaced, table.effectiveAt),
    index('documents_issued_at').on(table.issuedAt),
    index('documents_task')
      .on(table.task)
      .where(sql`task is not null`),
  ]
);

/** At most one row: the clock warning that was last logged. */
export const clockWarnings = sqliteTable('clock_warnings', {
  id: integer().primaryKey(),
  reason: text().$type<Schemas['ClockWarningData']['reason']>().notNull(),
  /** The server offset or the latest signing time that raised it. Another value makes a new warning. */
  triggerMs: integer().notNull(),
  isConfirmed: integer({ mode: 'boolean' }).notNull(),
});

import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';
import type { Thousandths } from '@/shared/utils/quantity';

export const suppliers = sqliteTable('suppliers', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  notes: text().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  /** In any branch and at any time, as of the last pull. */
  hasPurchases: integer({ mode: 'boolean' }).notNull().default(false),
  updatedAt: integer().notNull().default(0),
});

/** The drafts and recent purchases of this device's branch. */
export const purchases = sqliteTable(
  'purchases',
  {
    id: text().primaryKey(),
    supplierId: text(),
    status: text().$type<Schemas['PurchaseStatus']>().notNull(),
    invoiceNumber: text().notNull(),
    vatMode: text().$type<Schemas['VatMode']>().notNull(),
    /** Set on the correction of a reversed purchase, which is received as of that instant. */
    originalReceivedAt: integer(),
    lastEditedAt: integer().notNull(),
    receivedAt: integer(),
    reversedAt: integer(),
  },
  table => [index('purchases_received_at').on(table.receivedAt), index('purchases_supplier').on(table.supplierId)]
);

export const purchaseLines = sqliteTable(
  'purchase_lines',
  {
    purchaseId: text()
      .notNull()
      .references(() => purchases.id, { onDelete: 'cascade' }),
    lineIndex: integer().notNull(),
    id: text().notNull(),
    productId: text().notNull(),
    /** For cartons, the net content of all of them. */
    quantity: integer().notNull(),
    cartonCount: integer(),
    /** Per carton if cartonCount is set, else per kg or unit. Null until the item is bought. */
    price: integer(),
    previousAverageCost: integer(),
    previousSellingPrice: integer(),
  },
  table => [
    primaryKey({ columns: [table.purchaseId, table.lineIndex] }),
    index('purchase_lines_product').on(table.productId),
  ]
);

/** One row: the branch's average daily sales by product id, as last fetched. */
export const salesRates = sqliteTable('sales_rates', {
  id: integer().primaryKey(),
  dailyQuantities: text({ mode: 'json' }).$type<Record<string, Thousandths>>().notNull(),
  fetchedAt: integer().notNull(),
});

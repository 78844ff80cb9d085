import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SellMode } from '@/shared/utils/quantity';

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  nameAr: text().notNull(),
  nameEn: text().notNull(),
  sortOrder: integer().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
});

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    categoryId: text(),
    supplierId: text(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    aliases: text({ mode: 'json' }).$type<string[]>().notNull(),
    sellMode: text().$type<SellMode>().notNull(),
    /** Halalas per kg or per unit, including VAT. */
    price: integer().notNull(),
    barcode: text(),
    plu: text(),
    imageKey: text(),
    isQuickKey: integer({ mode: 'boolean' }).notNull(),
    sortOrder: integer().notNull(),
    reorderLevel: integer().notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
  },
  table => [index('products_barcode').on(table.barcode), index('products_plu').on(table.plu)]
);

export const priceChanges = sqliteTable(
  'price_changes',
  {
    id: text().primaryKey(),
    productId: text().notNull(),
    oldPrice: integer().notNull(),
    newPrice: integer().notNull(),
    memberId: text().notNull(),
    changedAt: integer().notNull(),
  },
  table => [index('price_changes_product').on(table.productId, table.changedAt)]
);

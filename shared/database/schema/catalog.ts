import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';
import type { SellMode } from '@/shared/utils/quantity';

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  nameAr: text().notNull(),
  nameEn: text().notNull(),
  sortOrder: integer().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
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
    /** The price in effect at this branch, derived from product_prices: halalas per kg or unit, including VAT. */
    price: integer().notNull(),
    barcode: text(),
    plu: text(),
    /** The key of a bundled illustration, or `photo:` followed by the id of a photo on the server. */
    imageKey: text(),
    isQuickKey: integer({ mode: 'boolean' }).notNull(),
    sortOrder: integer().notNull(),
    reorderLevel: integer().notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
    updatedAt: integer().notNull(),
  },
  table => [
    index('products_barcode').on(table.barcode),
    index('products_plu').on(table.plu),
    index('products_image').on(table.imageKey),
    index('products_sort_order').on(table.sortOrder),
  ]
);

/** A product's store price, and this branch's overrides of it. */
export const productPrices = sqliteTable(
  'product_prices',
  {
    productId: text().notNull(),
    scope: text().$type<Schemas['PriceScope']>().notNull(),
    /** Null for an override that was removed. */
    price: integer(),
    expiresAt: integer(),
    isExpired: integer({ mode: 'boolean' }).notNull(),
    updatedAt: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.productId, table.scope] }), index('product_prices_scope').on(table.scope)]
);

export const priceChanges = sqliteTable(
  'price_changes',
  {
    id: text().primaryKey(),
    productId: text().notNull(),
    scope: text().$type<Schemas['PriceScope']>().notNull(),
    isRemoval: integer({ mode: 'boolean' }).notNull(),
    oldPrice: integer().notNull(),
    newPrice: integer().notNull(),
    memberId: text().notNull(),
    changedAt: integer().notNull(),
  },
  table => [index('price_changes_product').on(table.productId, table.changedAt)]
);

export const productPhotos = sqliteTable('product_photos', {
  imageKey: text().primaryKey(),
  cachedAt: integer().notNull(),
  jpegBase64: text().notNull(),
});

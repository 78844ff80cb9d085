import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Halalas } from '@/shared/utils/money';
import type { SellMode, Thousandths } from '@/shared/utils/quantity';

/** Names and price are copied when the line is added, so a catalog change does not alter the active cart. */
export interface CartLine {
  id: string;
  productId: string;
  nameAr: string;
  nameEn: string;
  sellMode: SellMode;
  unitPrice: Halalas;
  quantity: Thousandths;
  discount: Halalas;
  /** The part of `discount` that makes a line sold by amount total exactly that amount. */
  roundingDiscount: Halalas;
}

export const carts = sqliteTable('carts', {
  /** Becomes the id of the sale. */
  id: text().primaryKey(),
  lines: text({ mode: 'json' }).$type<CartLine[]>().notNull(),
  discount: integer().notNull(),
  /** The part of `discount` that rounds the total down to the riyal. */
  roundingDiscount: integer().notNull(),
  /** The manager who approved the cart's discounts. */
  approvedBy: text(),
  /** Null for the active cart, of which there is at most one. */
  heldAt: integer(),
});

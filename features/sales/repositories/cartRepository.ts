import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { carts } from '@/shared/database/schema/carts';
import { upsertRow } from '@/shared/database/upsertRow';

export type Cart = typeof carts.$inferSelect;

export function findActiveCart(database: Database): Cart | undefined {
  return database.select().from(carts).get();
}

export function findCart(database: Database, cartId: string): Cart | undefined {
  return database.select().from(carts).where(eq(carts.id, cartId)).get();
}

export function saveCart(database: Database, cart: Cart): void {
  upsertRow(database, carts, cart);
}

export function deleteCart(database: Database, cartId: string): void {
  database.delete(carts).where(eq(carts.id, cartId)).run();
}

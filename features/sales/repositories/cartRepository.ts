import { eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { carts } from '@/shared/database/schema/carts';
import { upsertRow } from '@/shared/database/upsertRow';
import type { Instant } from '@/shared/utils/dates';

export type Cart = typeof carts.$inferSelect;
export type HeldCart = Cart & { heldAt: Instant };

const getActiveCartQuery = prepareQuery(database => database.select().from(carts).where(isNull(carts.heldAt)));
const getCartQuery = prepareQuery(database =>
  database
    .select()
    .from(carts)
    .where(eq(carts.id, sql.placeholder('cartId')))
);
const getDeletionQuery = prepareQuery(database =>
  database.delete(carts).where(eq(carts.id, sql.placeholder('cartId')))
);

export function findActiveCart(database: Database): Cart | undefined {
  return getActiveCartQuery(database).get();
}

/** Oldest first. */
export function listHeldCarts(database: Database): HeldCart[] {
  return database.select().from(carts).where(isNotNull(carts.heldAt)).orderBy(carts.heldAt).all() as HeldCart[];
}

export function countHeldCarts(database: Database): number {
  return database.select({ id: carts.id }).from(carts).where(isNotNull(carts.heldAt)).all().length;
}

export function findCart(database: Database, cartId: string): Cart | undefined {
  return getCartQuery(database).get({ cartId });
}

export function saveCart(database: Database, cart: Cart): void {
  upsertRow(database, carts, cart);
}

export function deleteCart(database: Database, cartId: string): void {
  getDeletionQuery(database).run({ cartId });
}

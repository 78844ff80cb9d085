import { useSyncExternalStore } from 'react';

import { useServices } from '@/shared/context/useServices';
import type { Database } from '@/shared/database/database';
import { carts } from '@/shared/database/schema/carts';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { sumBy } from '@/shared/utils/decimal';
import type { Thousandths } from '@/shared/utils/quantity';

import {
  type Cart,
  countHeldCarts,
  findActiveCart,
  type HeldCart,
  listHeldCarts,
} from '../repositories/cartRepository';

/** Every tile observes the cart, and they share one query per write. */
const snapshots = new WeakMap<Database, { revision: number; cart: Cart | undefined }>();

function getCartSnapshot(database: Database): Cart | undefined {
  const revision = database.changes.getRevision([carts]);
  if (snapshots.get(database)?.revision !== revision) {
    snapshots.set(database, { revision, cart: findActiveCart(database) });
  }
  return snapshots.get(database)?.cart;
}

/** Returns undefined while the cart is empty. */
export function useCart(): Cart | undefined {
  const { database } = useServices();
  return useSyncExternalStore(database.changes.addListener, () => getCartSnapshot(database));
}

/** Causes a render only when the quantity of this product changes. */
export function useCartQuantity(productId: string): Thousandths {
  const { database } = useServices();
  return useSyncExternalStore(database.changes.addListener, () =>
    sumBy(getCartSnapshot(database)?.lines ?? [], line => (line.productId === productId ? line.quantity : 0))
  );
}

export function useHeldCarts(): HeldCart[] {
  return useLiveQuery([carts], listHeldCarts);
}

export function useHeldCartCount(): number {
  return useLiveQuery([carts], countHeldCarts);
}

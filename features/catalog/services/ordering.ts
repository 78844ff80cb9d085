import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';

import { updateSortOrders } from '../repositories/productRepository';

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

/** A record of its own, so that reordering cannot revert what another device changed in the same products. */
export function saveQuickKeyOrder(context: ServiceContext, actor: Actor, productIds: string[]): void {
  runTransaction(context.database, () => {
    updateSortOrders(context.database, productIds);
    appendRecord(context, actor, 'quick_key_order', { product_ids: productIds });
  });
}

import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { listPendingPayloads } from '@/shared/database/outbox';

import { upsertCategory } from '../repositories/categoryRepository';
import { upsertProduct } from '../repositories/productRepository';
import { decodeCategory, decodeProduct } from './catalogEncoding';

/** An edit made while the pull was in flight is kept. The server sends the row again once it has the edit. */
export function applyCatalogChanges({ database }: ServiceContext, page: PullPage): void {
  const { categories, products } = page.changes.catalog;
  const pendingProducts = new Map(listPendingPayloads(database, 'product').map(edit => [edit.id, edit]));
  const pendingPrices = new Map(
    listPendingPayloads(database, 'price_change').map(edit => [edit.product_id, edit.new_price])
  );
  categories.forEach(category => upsertCategory(database, decodeCategory(category)));
  for (const product of products) {
    const price = pendingPrices.get(product.id) ?? product.price;
    upsertProduct(database, decodeProduct({ ...product, ...pendingProducts.get(product.id), price }));
  }
}

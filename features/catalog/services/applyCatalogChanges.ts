import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { listPendingPayloads } from '@/shared/database/outbox';
import type { Instant } from '@/shared/utils/dates';

import { findCategory, upsertCategories } from '../repositories/categoryRepository';
import { savePriceChanges } from '../repositories/priceChangeRepository';
import { findScopedPrice, saveScopedPrices, type ScopedPrice } from '../repositories/priceRepository';
import { findProduct, updateSortOrders, upsertProducts } from '../repositories/productRepository';
import {
  decodeCategory,
  decodePriceChange,
  decodeProduct,
  decodeScopedPrice,
  decodeStorePrice,
} from './catalogEncoding';
import { expirePrices } from './changePrices';

/** A later edit that is still in the outbox is kept. The server sends the row again once it has that edit. */
export function applyCatalogChanges(context: ServiceContext, page: PullPage): void {
  const { database } = context;
  const { categories, products, branch_prices, price_changes } = page.changes.catalog;
  const prices = [...products.map(decodeStorePrice), ...branch_prices.map(decodeScopedPrice)];
  upsertCategories(database, mergeRows(database, 'category', categories.map(decodeCategory), findCategory));
  upsertProducts(database, mergeRows(database, 'product', products.map(decodeProduct), findProduct));
  listPendingPayloads(database, 'quick_key_order').forEach(order => updateSortOrders(database, order.product_ids));
  saveScopedPrices(database, mergePrices(database, prices));
  savePriceChanges(database, price_changes.map(decodePriceChange));
  expirePrices(context);
}

function mergeRows<Row extends { id: string; updatedAt: Instant }>(
  database: Database,
  recordType: 'category' | 'product',
  pulledRows: Row[],
  findLocalRow: (database: Database, id: string) => Row | undefined
): Row[] {
  const pendingIds = new Set(listPendingPayloads(database, recordType).map(edit => edit.id));
  return pulledRows.map(row => (pendingIds.has(row.id) ? selectLatest(row, findLocalRow(database, row.id)) : row));
}

function mergePrices(database: Database, pulledRows: ScopedPrice[]): ScopedPrice[] {
  const pendingKeys = new Set(
    listPendingPayloads(database, 'price_change').map(edit => `${edit.product_id}/${edit.scope}`)
  );
  return pulledRows.map(row =>
    pendingKeys.has(`${row.productId}/${row.scope}`)
      ? selectLatest(row, findScopedPrice(database, row.productId, row.scope))
      : row
  );
}

function selectLatest<Row extends { updatedAt: Instant }>(pulledRow: Row, localRow: Row | undefined): Row {
  return localRow && localRow.updatedAt > pulledRow.updatedAt ? localRow : pulledRow;
}

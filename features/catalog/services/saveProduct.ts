import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { requireValue } from '@/shared/utils/errors';

import { findScopedPrice, saveScopedPrices } from '../repositories/priceRepository';
import { getNextSortOrder, getProduct, type Product, upsertProducts } from '../repositories/productRepository';
import { encodeProduct } from './catalogEncoding';
import { checkCodesAreUnique } from './duplicateCodes';
import { getEditTime } from './editTime';
import { normalizePlu } from './productLookup';

/** The price and the sort order have records of their own: see changePrices and saveQuickKeyOrder. */
export type ProductChanges = Partial<Omit<Product, 'id' | 'price' | 'sortOrder' | 'updatedAt'>>;
export type NewProduct = Pick<Product, 'nameAr' | 'nameEn' | 'sellMode' | 'price'> &
  Partial<Omit<Product, 'id' | 'updatedAt'>>;

export function createProduct(context: ServiceContext, actor: Actor, fields: NewProduct): Product {
  const { database, platform } = context;
  const product: Product = {
    categoryId: null,
    supplierId: null,
    aliases: [],
    barcode: null,
    plu: null,
    imageKey: null,
    isQuickKey: true,
    sortOrder: getNextSortOrder(database),
    reorderLevel: 0,
    isArchived: false,
    ...fields,
    id: platform.crypto.generateId(),
    updatedAt: getEditTime(context),
  };
  checkCodesAreUnique(database, product);
  const { id: productId, price, updatedAt } = product;
  return runTransaction(database, () => {
    saveScopedPrices(database, [{ productId, scope: 'store', price, expiresAt: null, isExpired: false, updatedAt }]);
    return writeProduct(context, actor, product);
  });
}

export function updateProduct(
  context: ServiceContext,
  actor: Actor,
  productId: string,
  changes: ProductChanges
): Product {
  const previous = getProduct(context.database, productId);
  const product = { ...previous, ...changes, updatedAt: getEditTime(context, previous.updatedAt) };
  checkCodesAreUnique(context.database, product, previous);
  return runTransaction(context.database, () => writeProduct(context, actor, product));
}

function writeProduct(context: ServiceContext, actor: Actor, fields: Product): Product {
  const { database } = context;
  const product = { ...fields, plu: fields.plu && normalizePlu(fields.plu) };
  const storePrice = requireValue(findScopedPrice(database, product.id, 'store'), `the price of product ${product.id}`);
  upsertProducts(database, [product]);
  appendRecord(context, actor, 'product', encodeProduct(product, storePrice));
  return product;
}

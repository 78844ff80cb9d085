import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';

import { getNextSortOrder, type Product, upsertProduct } from '../repositories/productRepository';
import { encodeProduct } from './catalogEncoding';

export type NewProduct = Pick<Product, 'nameAr' | 'nameEn' | 'sellMode' | 'price'> & Partial<Omit<Product, 'id'>>;

export function createProduct(context: ServiceContext, actor: Actor, fields: NewProduct): Product {
  const { database, platform } = context;
  const product: Product = {
    id: platform.crypto.generateId(),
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
  };
  runTransaction(database, () => {
    upsertProduct(database, product);
    appendRecord(context, actor, 'product', encodeProduct(product));
  });
  return product;
}

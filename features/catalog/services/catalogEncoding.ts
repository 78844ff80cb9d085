import type { Schemas } from '@/shared/api/types';
import { decodeInstant, decodeOptionalInstant, encodeInstant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';
import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity, encodeQuantity } from '@/shared/utils/quantity';

import type { Category } from '../repositories/categoryRepository';
import type { PriceChange } from '../repositories/priceChangeRepository';
import type { ScopedPrice } from '../repositories/priceRepository';
import type { Product } from '../repositories/productRepository';

/** `product.price` is not sent, because it can be this branch's override of `storePrice`. */
export function encodeProduct(product: Product, storePrice: ScopedPrice): Schemas['ProductData'] {
  return {
    id: product.id,
    category_id: product.categoryId,
    supplier_id: product.supplierId,
    name_ar: product.nameAr,
    name_en: product.nameEn,
    aliases: product.aliases,
    sell_mode: product.sellMode,
    price: encodeMoney(requireValue(storePrice.price, `the store price of product ${product.id}`)),
    price_updated_at: encodeInstant(storePrice.updatedAt),
    barcode: product.barcode,
    plu: product.plu,
    image_key: product.imageKey,
    is_quick_key: product.isQuickKey,
    sort_order: product.sortOrder,
    reorder_level: encodeQuantity(product.reorderLevel),
    is_archived: product.isArchived,
    updated_at: encodeInstant(product.updatedAt),
  };
}

export function decodeProduct(data: Schemas['ProductResponse']): Product {
  return {
    id: data.id,
    categoryId: data.category_id,
    supplierId: data.supplier_id,
    nameAr: data.name_ar,
    nameEn: data.name_en,
    aliases: data.aliases,
    sellMode: data.sell_mode,
    price: decodeMoney(data.price),
    barcode: data.barcode,
    plu: data.plu,
    imageKey: data.image_key,
    isQuickKey: data.is_quick_key,
    sortOrder: data.sort_order,
    reorderLevel: decodeQuantity(data.reorder_level),
    isArchived: data.is_archived,
    updatedAt: decodeInstant(data.updated_at),
  };
}

export function decodeCategory(data: Schemas['CategoryResponse']): Category {
  return {
    id: data.id,
    nameAr: data.name_ar,
    nameEn: data.name_en,
    sortOrder: data.sort_order,
    isDeleted: data.is_deleted,
    updatedAt: decodeInstant(data.updated_at),
  };
}

export function encodeCategory(category: Category): Schemas['CategoryData'] {
  return {
    id: category.id,
    name_ar: category.nameAr,
    name_en: category.nameEn,
    sort_order: category.sortOrder,
    is_deleted: category.isDeleted,
    updated_at: encodeInstant(category.updatedAt),
  };
}

export function decodeStorePrice(data: Schemas['ProductResponse']): ScopedPrice {
  return decodeScopedPrice({
    product_id: data.id,
    scope: 'store',
    price: data.price,
    expires_at: null,
    updated_at: data.price_updated_at,
  });
}

export function decodeScopedPrice(data: Schemas['BranchPriceResponse']): ScopedPrice {
  return {
    productId: data.product_id,
    scope: data.scope,
    price: data.price === null ? null : decodeMoney(data.price),
    expiresAt: decodeOptionalInstant(data.expires_at),
    isExpired: false,
    updatedAt: decodeInstant(data.updated_at),
  };
}

export function decodePriceChange(data: Schemas['PriceChangeResponse']): PriceChange {
  return {
    id: data.id,
    productId: data.product_id,
    scope: data.scope,
    isRemoval: data.is_removal,
    oldPrice: decodeMoney(data.old_price),
    newPrice: decodeMoney(data.new_price),
    memberId: data.member_id,
    changedAt: decodeInstant(data.changed_at),
  };
}

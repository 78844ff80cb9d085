import type { Schemas } from '@/shared/api/types';
import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity, encodeQuantity } from '@/shared/utils/quantity';

import type { Category } from '../repositories/categoryRepository';
import type { Product } from '../repositories/productRepository';

export function encodeProduct(product: Product): Schemas['ProductData'] {
  return {
    id: product.id,
    category_id: product.categoryId,
    supplier_id: product.supplierId,
    name_ar: product.nameAr,
    name_en: product.nameEn,
    aliases: product.aliases,
    sell_mode: product.sellMode,
    price: encodeMoney(product.price),
    barcode: product.barcode,
    plu: product.plu,
    image_key: product.imageKey,
    is_quick_key: product.isQuickKey,
    sort_order: product.sortOrder,
    reorder_level: encodeQuantity(product.reorderLevel),
    is_archived: product.isArchived,
  };
}

export function decodeProduct(data: Schemas['ProductData']): Product {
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
  };
}

export function decodeCategory(data: Schemas['CategoryData']): Category {
  return {
    id: data.id,
    nameAr: data.name_ar,
    nameEn: data.name_en,
    sortOrder: data.sort_order,
    isDeleted: data.is_deleted,
  };
}

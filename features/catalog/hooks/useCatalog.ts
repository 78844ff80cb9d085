import { categories, products } from '@/shared/database/schema/catalog';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type Category, listCategories } from '../repositories/categoryRepository';
import { findProduct, listActiveProducts, listQuickKeys, type Product } from '../repositories/productRepository';

export function useProducts(): Product[] {
  return useLiveQuery([products], listActiveProducts);
}

export function useQuickKeys(): Product[] {
  return useLiveQuery([products], listQuickKeys);
}

export function useProduct(productId: string | undefined): Product | undefined {
  return useLiveQuery([products], findProduct, productId);
}

export function useCategories(): Category[] {
  return useLiveQuery([categories], listCategories);
}

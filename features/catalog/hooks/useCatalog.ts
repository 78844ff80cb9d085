import { useMemo } from 'react';

import { categories, products } from '@/shared/database/schema/catalog';
import { suppliers } from '@/shared/database/schema/purchasing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type Category, countProductsByCategory, listCategories } from '../repositories/categoryRepository';
import { findProduct, listArchivedProducts, listQuickKeys, type Product } from '../repositories/productRepository';
import { listSupplierNames, type SupplierName } from '../repositories/supplierNameRepository';
import { type DuplicateCode, findDuplicateCodes } from '../services/duplicateCodes';
import { searchProducts } from '../services/productSearch';
import { getAddedStarterKeys } from '../services/starterCatalog';

/** Reads through the search cache, so that every mounted screen shares one query. */
export function useProducts(): Product[] {
  return useLiveQuery([products], searchProducts, '');
}

export function useArchivedProducts(): Product[] {
  return useLiveQuery([products], listArchivedProducts);
}

export function useQuickKeys(): Product[] {
  return useLiveQuery([products], listQuickKeys);
}

export function useProduct(productId: string | undefined): Product | undefined {
  return useLiveQuery([products], findProduct, productId);
}

export function useDuplicateCodes(): DuplicateCode[] {
  const activeProducts = useProducts();
  return useMemo(() => findDuplicateCodes(activeProducts), [activeProducts]);
}

export function useAddedStarterKeys(): Set<string> {
  return useLiveQuery([products], getAddedStarterKeys);
}

export function useCategories(): Category[] {
  return useLiveQuery([categories], listCategories);
}

export function useProductCountsByCategory(): Map<string | null, number> {
  return useLiveQuery([products], countProductsByCategory);
}

export function useSupplierNames(): SupplierName[] {
  return useLiveQuery([suppliers], listSupplierNames);
}

import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { products } from '@/shared/database/schema/catalog';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import type { Product } from '../repositories/productRepository';
import { searchProducts } from '../services/productSearch';

const DEBOUNCE_MS = 120;

/** The active products that match `query` once typing pauses. A blank `query` returns them all, without delay. */
export function useProductSearch(query: string): Product[] {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const scheduleQuery = useMemo(() => debounce(setDebouncedQuery, DEBOUNCE_MS), []);
  useEffect(() => {
    if (query !== debouncedQuery) scheduleQuery(query);
    return () => scheduleQuery.cancel();
  }, [query, debouncedQuery, scheduleQuery]);
  return useLiveQuery([products], searchProducts, query === '' ? query : debouncedQuery);
}

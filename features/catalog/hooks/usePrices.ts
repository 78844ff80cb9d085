import { priceChanges, productPrices } from '@/shared/database/schema/catalog';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { listPriceChanges, type PriceChange } from '../repositories/priceChangeRepository';
import {
  type ActivePrice,
  getOverrideScopes,
  listActivePrices,
  type PriceScope,
} from '../repositories/priceRepository';

/** The price in effect, followed by the prices that it overrides. */
export function useActivePrices(productId = ''): ActivePrice[] {
  return useLiveQuery([productPrices], listActivePrices, productId);
}

export function useOverrideScopes(): Map<string, PriceScope> {
  return useLiveQuery([productPrices], getOverrideScopes);
}

export function usePriceChanges(productId: string): PriceChange[] {
  return useLiveQuery([priceChanges], listPriceChanges, productId);
}

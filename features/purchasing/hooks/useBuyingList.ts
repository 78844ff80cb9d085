import { useEffect } from 'react';

import { products } from '@/shared/database/schema/catalog';
import { stockLevels } from '@/shared/database/schema/inventory';
import { purchases, salesRates } from '@/shared/database/schema/purchasing';
import { useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { Instant } from '@/shared/utils/dates';

import { findSalesRates } from '../repositories/salesRateRepository';
import { buildBuyingList, type BuyingListItem } from '../services/buyingList';
import { refreshSalesRates } from '../services/salesRates';

interface BuyingList {
  items: BuyingListItem[];
  /** When the sales figures were fetched, if ever. */
  fetchedAt: Instant | undefined;
  isRefreshing: boolean;
}

/** Returns the list from the stored sales figures at once, and refreshes them on mount. */
export function useBuyingList(dayCount: number): BuyingList {
  const { run: refreshRates, isPending: isRefreshing } = useAction(refreshSalesRates);
  useEffect(() => refreshRates(), [refreshRates]);
  const items = useLiveQuery([products, stockLevels, purchases, salesRates], buildBuyingList, dayCount);
  return { items, isRefreshing, fetchedAt: useLiveQuery([salesRates], findSalesRates)?.fetchedAt };
}

import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { useServices } from '@/shared/context/useServices';
import { products } from '@/shared/database/schema/catalog';
import { stockLevels } from '@/shared/database/schema/inventory';
import { purchases } from '@/shared/database/schema/purchasing';
import { estimateServerTime } from '@/shared/database/syncState';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { getBusinessDayStart } from '@/shared/utils/dates';

import { buildPriceList, type PriceListItem } from '../services/priceList';

export function usePriceList(): PriceListItem[] {
  const now = estimateServerTime(useServices());
  const businessDayStart = getBusinessDayStart(now, useStoreDetails().businessDayStartHour);
  return useLiveQuery([products, stockLevels, purchases], buildPriceList, businessDayStart);
}

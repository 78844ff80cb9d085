import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { useServices } from '@/shared/context/useServices';
import { sales } from '@/shared/database/schema/sales';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { getBusinessDayStart } from '@/shared/utils/dates';

import { type DeviceSales, sumDeviceSales } from '../repositories/localReportRepository';

export function useDeviceSalesToday(): DeviceSales {
  const { clock } = useServices().platform;
  const dayStart = getBusinessDayStart(clock.getTime(), useStoreDetails().businessDayStartHour);
  return useLiveQuery([sales], sumDeviceSales, dayStart);
}

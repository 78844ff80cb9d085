import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/context/useServices';

import { fetchDeviceLabels } from '../services/registerDevice';

/** Returns the first numbered label that no other device has. */
export function useSuggestedDeviceLabel(): string {
  const { t } = useTranslation();
  const context = useServices();
  const { data: usedLabels = [] } = useQuery({ queryKey: ['deviceLabels'], queryFn: () => fetchDeviceLabels(context) });
  let number = 1;
  while (usedLabels.includes(t('stores.device.defaultLabel', { number }))) number++;
  return t('stores.device.defaultLabel', { number });
}

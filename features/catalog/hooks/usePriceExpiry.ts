import { useLayoutEffect } from 'react';

import { useServices } from '@/shared/context/useServices';

import { startPriceExpiry } from '../services/priceExpiry';

/** Mounted once, above every screen that shows a price. */
export function usePriceExpiry(): void {
  const context = useServices();
  useLayoutEffect(() => startPriceExpiry(context), [context]);
}

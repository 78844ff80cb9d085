import type { ServiceContext } from '@/shared/context/ServiceContext';
import { estimateServerTime } from '@/shared/database/syncState';
import { MINUTE_MS } from '@/shared/utils/dates';
import { logger } from '@/shared/utils/logger';

import { expirePrices } from './changePrices';

/**
 * Expires prices now, on foreground and at each full minute, and returns a function that stops doing so.
 * One long timer would miss the end of the business day when the phone sleeps or its clock is changed.
 */
export function startPriceExpiry(context: ServiceContext): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkExpiry(): void {
    clearTimeout(timer);
    timer = setTimeout(checkExpiry, MINUTE_MS - (estimateServerTime(context) % MINUTE_MS));
    try {
      expirePrices(context);
    } catch (error) {
      logger.error(error);
    }
  }

  checkExpiry();
  const removeForegroundListener = context.platform.app.addForegroundListener(checkExpiry);
  return () => {
    clearTimeout(timer);
    removeForegroundListener();
  };
}

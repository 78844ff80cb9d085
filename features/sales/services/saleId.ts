import { v7 as generateTimeOrderedUuid } from 'uuid';

import type { PlatformServices } from '@/shared/platform/PlatformServices';

/** Ordered by time, so that a sale is appended to each index on its id instead of touching a random page of it. */
export function generateSaleId({ clock, crypto }: PlatformServices): string {
  return generateTimeOrderedUuid({ msecs: clock.getTime(), random: crypto.generateBytes(16) });
}

import type { ServiceContext } from '@/shared/context/ServiceContext';
import { estimateServerTime } from '@/shared/database/syncState';
import type { Instant } from '@/shared/utils/dates';

/**
 * Returns the `updatedAt` of a new edit. It is later than each of `previousEditTimes` even if the clock has stepped
 * back, so an edit never loses to a value that its author had on screen.
 */
export function getEditTime(context: ServiceContext, ...previousEditTimes: (Instant | undefined)[]): Instant {
  return Math.max(estimateServerTime(context), ...previousEditTimes.map((instant = 0) => instant + 1));
}

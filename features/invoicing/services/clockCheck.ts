/** An app cannot lock the phone's clock, so it detects and logs a wrong one. Selling is never blocked. */
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { findSyncState } from '@/shared/database/syncState';
import { formatSaudiTimestamp, type Instant, MINUTE_MS } from '@/shared/utils/dates';

import { findChain, saveChainEnd } from '../repositories/chainRepository';
import {
  type ClockWarning,
  deleteClockWarning,
  findClockWarning,
  saveClockWarning,
} from '../repositories/clockWarningRepository';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

type ClockDeviation = Omit<ClockWarning, 'isConfirmed'> & { referenceTime: Instant };

/** Raises and logs a warning once for each deviation, and withdraws it when the clock is right again. */
export function checkClock(context: ServiceContext, actor: Actor): void {
  const deviation = findClockDeviation(context);
  const warning = findClockWarning(context.database);
  if (!deviation) {
    if (warning) deleteClockWarning(context.database);
    return;
  }
  // A measured offset varies with network latency, while a signing time is exact.
  const toleranceMs = deviation.reason === 'server_offset' ? CLOCK_TOLERANCE_MS : 0;
  const isLogged =
    warning?.reason === deviation.reason && Math.abs(warning.triggerMs - deviation.triggerMs) <= toleranceMs;
  if (!isLogged) logDeviation(context, actor, deviation, false);
}

export function confirmClock(context: ServiceContext, actor: Actor): void {
  const deviation = findClockDeviation(context);
  runTransaction(context.database, () => {
    if (deviation) logDeviation(context, actor, deviation, true);
    resetLatestSigningTime(context);
    checkClock(context, actor);
  });
}

/** Without this, one document signed with a future date would keep a corrected clock suspect until that date. */
export function resetLatestSigningTime({ database, platform }: ServiceContext): void {
  const now = platform.clock.getTime();
  const chain = findChain(database);
  if (chain && now < chain.latestSigningTime) saveChainEnd(database, { ...chain, latestSigningTime: now });
}

function findClockDeviation({ database, platform }: ServiceContext): ClockDeviation | undefined {
  const now = platform.clock.getTime();
  const latestSigningTime = findChain(database)?.latestSigningTime ?? now;
  if (now < latestSigningTime) {
    return { reason: 'before_last_document', triggerMs: latestSigningTime, referenceTime: latestSigningTime };
  }
  const offsetMs = findSyncState(database)?.clockOffsetMs ?? 0;
  if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return undefined;
  return { reason: 'server_offset', triggerMs: offsetMs, referenceTime: now + offsetMs };
}

function logDeviation(context: ServiceContext, actor: Actor, deviation: ClockDeviation, isConfirmed: boolean): void {
  const { reason, triggerMs, referenceTime } = deviation;
  runTransaction(context.database, () => {
    saveClockWarning(context.database, { reason, triggerMs, isConfirmed });
    appendRecord(context, actor, 'clock_warning', {
      reason,
      device_time: formatLogTime(context.platform.clock.getTime()),
      reference_time: formatLogTime(referenceTime),
      is_confirmed: isConfirmed,
    });
  });
}

function formatLogTime(instant: Instant): string {
  return formatSaudiTimestamp(instant).replace('T', ' ');
}

import type { Instant } from './dates';

/** A camera reports a code several times a second, and loses it briefly while it refocuses. */
const ABSENCE_TIMEOUT_MS = 1200;

/**
 * Returns a predicate that accepts a code once per appearance, however long it stays in view.
 * Codes are tracked separately, because the camera alternates between two that share a frame.
 */
export function createRepeatFilter(): (code: string, time: Instant) => boolean {
  const lastSeenTimes = new Map<string, Instant>();
  return function isNewAppearance(code, time) {
    for (const [seenCode, seenTime] of lastSeenTimes) {
      if (Math.abs(time - seenTime) >= ABSENCE_TIMEOUT_MS) lastSeenTimes.delete(seenCode);
    }
    const isNew = !lastSeenTimes.has(code);
    lastSeenTimes.set(code, time);
    return isNew;
  };
}

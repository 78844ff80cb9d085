/** Dates in Saudi time, independent of the phone's time zone. `Intl` is avoided: ar-SA can give Hijri dates. */
import { forceLeftToRight } from './text';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const SAUDI_OFFSET_MS = 3 * HOUR_MS;

/** "2027-01-08T17:42:05" */
export function formatSaudiTimestamp(instant: Instant): string {
  return encodeInstant(instant + SAUDI_OFFSET_MS).slice(0, 19);
}

/** "2027-01-08" */
export function formatDate(instant: Instant): string {
  return formatSaudiTimestamp(instant).slice(0, 10);
}

/** "17:42" */
export function formatTime(instant: Instant): string {
  return formatSaudiTimestamp(instant).slice(11, 16);
}

/** "2027-01-08 17:42", left to right in both languages. */
export function formatDateTime(instant: Instant): string {
  return forceLeftToRight(`${formatDate(instant)} ${formatTime(instant)}`);
}

/** Returns Saudi midnight at the start of `date` (YYYY-MM-DD). */
export function parseDate(date: string): Instant {
  return decodeInstant(`${date}T00:00:00Z`) - SAUDI_OFFSET_MS;
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(parseDate(date) + dayCount * DAY_MS);
}

export function getBusinessDate(instant: Instant, startHour: number): string {
  return formatDate(instant - startHour * HOUR_MS);
}

export function getBusinessDayStart(instant: Instant, startHour: number): Instant {
  return parseDate(getBusinessDate(instant, startHour)) + startHour * HOUR_MS;
}

export function encodeInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function decodeInstant(text: string): Instant {
  return Date.parse(text);
}

export function decodeOptionalInstant(text: string | null): Instant | null {
  return text === null ? null : decodeInstant(text);
}

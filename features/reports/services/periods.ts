import { addDays, DAY_MS, parseDate } from '@/shared/utils/dates';

export const MAX_DAY_COUNT = 366;
export const PERIOD_PRESETS = ['today', 'week', 'month'] as const;

/** Inclusive dates, as YYYY-MM-DD. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** A preset is resolved at each request, so an open report moves on to the next business day. */
export type Period = (typeof PERIOD_PRESETS)[number] | DateRange;

export const VAT_PERIOD_TYPES = ['month', 'quarter'] as const;
export type VatPeriodType = (typeof VAT_PERIOD_TYPES)[number];

export function resolvePeriod(period: Period, today: string): DateRange {
  if (typeof period === 'object') return period;
  const startDates = { today, week: addDays(today, -6), month: getVatPeriod('month', today).startDate };
  return { startDate: startDates[period], endDate: today };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (parseDate(endDate) - parseDate(startDate)) / DAY_MS + 1;
}

/** Returns the calendar month or quarter that contains `date`. */
export function getVatPeriod(type: VatPeriodType, date: string): DateRange {
  const monthCount = type === 'month' ? 1 : 3;
  const { year, monthIndex } = splitDate(date);
  const firstMonthIndex = monthIndex - (monthIndex % monthCount);
  const getMonthStart = (index: number) => new Date(Date.UTC(year, index)).toISOString().slice(0, 10);
  return {
    startDate: getMonthStart(firstMonthIndex),
    endDate: addDays(getMonthStart(firstMonthIndex + monthCount), -1),
  };
}

/** `monthIndex` is 0 for January, and `weekdayIndex` is 0 for Sunday. */
export function splitDate(date: string): Record<'year' | 'monthIndex' | 'day' | 'weekdayIndex', number> {
  const midnight = new Date(`${date}T00:00:00Z`);
  return {
    year: midnight.getUTCFullYear(),
    monthIndex: midnight.getUTCMonth(),
    day: midnight.getUTCDate(),
    weekdayIndex: midnight.getUTCDay(),
  };
}

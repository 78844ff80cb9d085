/** Display text for the decimal strings and dates of a report. */
import type { TFunction } from 'i18next';

import type { Schemas } from '@/shared/api/types';
import { getPrimaryName } from '@/shared/locales/names';
import type { Language } from '@/shared/locales/resources';
import { encodeDecimal, multiplyByRatio } from '@/shared/utils/decimal';
import { decodeMoney, formatMoney } from '@/shared/utils/money';
import { decodeQuantity, formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight, formatSign, isolateText } from '@/shared/utils/text';

import { splitDate } from './periods';

type ReportProduct = Schemas['ReportProduct'];

export function formatAmount(amount: string): string {
  return formatMoney(decodeMoney(amount));
}

export function formatNegatedAmount(amount: string): string {
  return formatMoney(-decodeMoney(amount));
}

export function getAmountColor(amount: string): 'error' | 'text' {
  return decodeMoney(amount) < 0 ? 'error' : 'text';
}

export function formatProductQuantity(t: TFunction, { sell_mode }: ReportProduct, quantity: string): string {
  return t(`inventory.figures.${sell_mode}`, { value: formatQuantity(decodeQuantity(quantity), sell_mode) });
}

export function getProductName(t: TFunction, language: Language, { name_ar, name_en }: ReportProduct): string {
  return getPrimaryName({ nameAr: name_ar, nameEn: name_en }, language) || t('reports.unknownProduct');
}

/** Returns `part` as a percentage of `whole`, such as "4.5", or null unless `whole` is positive. */
export function encodePercentage(part: string, whole: string): string | null {
  const denominator = decodeMoney(whole);
  return denominator > 0 ? encodeDecimal(multiplyByRatio(decodeMoney(part), 1000, denominator), 1) : null;
}

export function formatPercentage(part: string, whole: string): string | null {
  const percentage = encodePercentage(part, whole);
  return percentage === null ? null : forceLeftToRight(`${formatSign(percentage)}%`);
}

/** "January 2027" */
export function formatMonth(t: TFunction, date: string): string {
  const { year, monthIndex } = splitDate(date);
  return `${t('reports.months', { returnObjects: true })[monthIndex]} ${year}`;
}

/** "Q1 2027" */
export function formatQuarter(t: TFunction, date: string): string {
  const { year, monthIndex } = splitDate(date);
  return `${t('reports.quarters', { returnObjects: true })[Math.floor(monthIndex / 3)]} ${year}`;
}

/** "8 January 2027" */
function formatDay(t: TFunction, date: string): string {
  return `${splitDate(date).day} ${formatMonth(t, date)}`;
}

/** "Friday 8 January 2027" */
export function formatDayWithWeekday(t: TFunction, date: string): string {
  return `${getWeekdayName(t, date)} ${formatDay(t, date)}`;
}

export function formatDateRange(t: TFunction, startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDayWithWeekday(t, startDate);
  return `${formatDay(t, startDate)} – ${formatDay(t, endDate)}`;
}

/** Returns "+12% on last Friday", or null when the previous period has no sales to compare with. */
export function describeComparison(t: TFunction, comparison: Schemas['SalesComparison']): string | null {
  const { basis, start_date, end_date } = comparison;
  const previousSales = decodeMoney(comparison.previous_sales);
  if (previousSales <= 0) return null;
  const percentage = multiplyByRatio(decodeMoney(comparison.current_sales) - previousSales, 100, previousSales);
  return t(`reports.comparison.${start_date === end_date ? 'weekday' : basis}`, {
    change: forceLeftToRight(formatSign(`${percentage > 0 ? '+' : ''}${percentage}%`)),
    weekday: getWeekdayName(t, start_date),
  });
}

/** Joins details in the order of the interface language, whatever the direction of each one. */
export function joinDetails(t: TFunction, ...details: (string | false | null)[]): string {
  const isolatedDetails = details.filter(detail => typeof detail === 'string').map(isolateText);
  return t('reports.directionMark') + isolatedDetails.join(' · ');
}

function getWeekdayName(t: TFunction, date: string): string | undefined {
  return t('reports.weekdays', { returnObjects: true })[splitDate(date).weekdayIndex];
}

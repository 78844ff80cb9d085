import type { TFunction } from 'i18next';

import type { Schemas } from '@/shared/api/types';
import type { Tone } from '@/shared/theme/tokens';
import { decodeInstant, formatTime } from '@/shared/utils/dates';
import { decodeMoney, formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

type Shift = Schemas['ReportShift'];

export function formatShiftHours(t: TFunction, { opened_at, closed_at }: Shift): string {
  const time = formatTime(decodeInstant(opened_at));
  if (closed_at === null) return t('reports.shifts.since', { time });
  return forceLeftToRight(`${time}–${formatTime(decodeInstant(closed_at))}`);
}

export function describeCashDifference(t: TFunction, { cash_difference }: Shift): { label: string; tone: Tone } {
  if (cash_difference === null) return { label: t('reports.shifts.open'), tone: 'info' };
  const difference = decodeMoney(cash_difference);
  const amount = formatMoney(Math.abs(difference));
  if (difference < 0) return { label: t('reports.shifts.shortage', { amount }), tone: 'error' };
  if (difference > 0) return { label: t('reports.shifts.surplus', { amount }), tone: 'warning' };
  return { label: t('reports.shifts.balanced'), tone: 'success' };
}

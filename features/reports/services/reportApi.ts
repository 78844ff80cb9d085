import { getStore } from '@/features/stores/repositories/storeRepository';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { estimateServerTime } from '@/shared/database/syncState';
import { getBusinessDate } from '@/shared/utils/dates';

import { type Period, resolvePeriod } from './periods';

export interface ReportFilter {
  period: Period;
  /** Undefined for all of the member's branches. */
  branchId: string | undefined;
}

export function getCurrentBusinessDate(context: ServiceContext): string {
  return getBusinessDate(estimateServerTime(context), getStore(context.database).businessDayStartHour);
}

export function fetchOverview(context: ServiceContext, filter: ReportFilter): Promise<Schemas['OverviewReport']> {
  return readData(context.api.GET('/reports', buildRequest(context, filter)));
}

export function fetchProfitReport(context: ServiceContext, filter: ReportFilter): Promise<Schemas['ProfitReport']> {
  return readData(context.api.GET('/reports/profit', buildRequest(context, filter)));
}

export function fetchWasteReport(context: ServiceContext, filter: ReportFilter): Promise<Schemas['WasteReport']> {
  return readData(context.api.GET('/reports/waste', buildRequest(context, filter)));
}

export function fetchBranchesReport(context: ServiceContext, period: Period): Promise<Schemas['BranchesReport']> {
  return readData(context.api.GET('/reports/branches', buildRequest(context, { period, branchId: undefined })));
}

export function fetchVatReport(context: ServiceContext, filter: ReportFilter): Promise<Schemas['VatReport']> {
  return readData(context.api.GET('/reports/vat', buildRequest(context, filter)));
}

export function fetchNegativeStockReport(
  { api }: ServiceContext,
  branchId: ReportFilter['branchId']
): Promise<Schemas['NegativeStockReport']> {
  return readData(api.GET('/reports/negative-stock', { params: { query: { branch_id: branchId } } }));
}

/** `pageEndDate` is the `next_end_date` of the previous page, or null for the first page. */
export function fetchShiftsPage(
  context: ServiceContext,
  filter: ReportFilter,
  pageEndDate: string | null
): Promise<Schemas['ShiftsReport']> {
  const { query } = buildRequest(context, filter).params;
  const params = { query: { ...query, end_date: pageEndDate ?? query.end_date } };
  return readData(context.api.GET('/reports/shifts', { params }));
}

export async function fetchAllShiftDays(context: ServiceContext, filter: ReportFilter): Promise<Schemas['ShiftDay'][]> {
  const days: Schemas['ShiftDay'][] = [];
  let pageEndDate: string | null = null;
  do {
    const page = await fetchShiftsPage(context, filter, pageEndDate);
    days.push(...page.days);
    pageEndDate = page.next_end_date;
  } while (pageEndDate !== null);
  return days;
}

function buildRequest(context: ServiceContext, { period, branchId }: ReportFilter) {
  const { startDate, endDate } = resolvePeriod(period, getCurrentBusinessDate(context));
  return { params: { query: { start_date: startDate, end_date: endDate, branch_id: branchId } } };
}

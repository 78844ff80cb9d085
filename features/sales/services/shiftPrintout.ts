import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { findMember } from '@/features/auth/repositories/memberRepository';
import { listCashMovements } from '@/features/shifts/repositories/cashMovementRepository';
import { type ClosedShift, getClosedShift } from '@/features/shifts/repositories/shiftRepository';
import { getBranch, getStore } from '@/features/stores/repositories/storeRepository';
import type { Database } from '@/shared/database/database';
import type { ShiftTotals } from '@/shared/database/schema/shifts';
import { formatDateTime, formatSaudiTimestamp } from '@/shared/utils/dates';

import { computeCashDifference } from './closeShift';
import { buildAmountRow, buildTextRow, type Printout, type PrintoutRow, translateBilingual } from './printout';

export function buildShiftPrintout(database: Database, shiftId: string): Printout {
  const shift = getClosedShift(database, shiftId);
  const getMemberName = (memberId: string) => findMember(database, memberId)?.name ?? '';
  const movementRows = listCashMovements(database, shiftId).map(({ direction, amount, reason }) => ({
    ...buildAmountRow(`shifts.directions.${direction}`, amount),
    details: [reason],
  }));
  const identityRows = [
    buildTextRow('common.roles.cashier', getMemberName(shift.cashierId)),
    buildTextRow('shifts.openedAt', formatDateTime(shift.openedAt)),
    buildTextRow('shifts.summary.closedAt', formatDateTime(shift.closedAt)),
    buildTextRow('shifts.summary.closedBy', getMemberName(shift.closing.closedBy)),
  ];
  const sections = [
    buildCashRows(shift),
    buildCardRows(shift.closing),
    buildSalesRows(shift.closing),
    movementRows,
    identityRows,
  ];
  return {
    ...buildDeviceHeader(database),
    fileName: `shift-${formatSaudiTimestamp(shift.openedAt).replaceAll(':', '')}`,
    title: translateBilingual('shifts.summary.title'),
    sections: sections.filter(rows => rows.length > 0),
  };
}

/** The header of a printout that is not a tax document. */
export function buildDeviceHeader(database: Database): Pick<Printout, 'storeName' | 'headerLines'> {
  const { legalNameAr, legalNameEn } = getStore(database);
  return {
    storeName: { ar: legalNameAr, en: legalNameEn },
    headerLines: [[getBranch(database).name, getDevice(database).label]],
  };
}

function buildCashRows({ openingCash, closing }: ClosedShift): PrintoutRow[] {
  return [
    buildAmountRow('shifts.openingCash', openingCash),
    buildAmountRow('shifts.summary.cashSales', closing.cashSales),
    buildAmountRow('shifts.summary.cashRefunds', -closing.cashRefunds),
    buildAmountRow('shifts.directions.paid_in', closing.paidIn),
    buildAmountRow('shifts.directions.paid_out', -closing.paidOut),
    buildAmountRow('shifts.expectedCash', closing.expectedCash, 'total'),
    buildAmountRow('shifts.countedCash', closing.countedCash),
    buildAmountRow('shifts.difference', computeCashDifference(closing)),
  ];
}

function buildCardRows({ cardSales, cardRefunds }: ShiftTotals): PrintoutRow[] {
  return [
    buildAmountRow('shifts.summary.cardSales', cardSales),
    buildAmountRow('shifts.summary.cardRefunds', -cardRefunds),
    buildAmountRow('shifts.summary.cardTotal', cardSales - cardRefunds, 'total'),
  ];
}

function buildSalesRows(totals: ShiftTotals): PrintoutRow[] {
  const netSales = totals.cashSales + totals.cardSales - totals.cashRefunds - totals.cardRefunds;
  return [
    buildTextRow('shifts.invoiceCount', String(totals.invoiceCount)),
    buildTextRow('shifts.summary.creditNoteCount', String(totals.creditNoteCount)),
    buildAmountRow('shifts.summary.netSales', netSales, 'total'),
    buildAmountRow('shifts.summary.netVat', totals.netVat),
  ];
}

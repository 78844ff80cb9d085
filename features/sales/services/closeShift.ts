import { type CashMovement, listCashMovements } from '@/features/shifts/repositories/cashMovementRepository';
import { type ClosedShift, saveShiftClosing } from '@/features/shifts/repositories/shiftRepository';
import { getUsableShift } from '@/features/shifts/services/shiftAccess';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import type { ShiftClosing, ShiftTotals } from '@/shared/database/schema/shifts';
import { sumBy } from '@/shared/utils/decimal';
import { encodeMoney, type Halalas } from '@/shared/utils/money';

import { aggregateShiftSales } from '../repositories/shiftSalesRepository';

export type CashCount = Pick<ShiftClosing, 'countedCash' | 'expectedCash'>;

/** Closes the open shift. Another cashier's shift needs a manager as the actor or the approver. */
export function closeShift(context: ServiceContext, actor: Actor, countedCash: Halalas): ClosedShift {
  const { database } = context;
  return runTransaction(database, () => {
    const shift = getUsableShift(database, actor.approvedBy ?? actor.actorId);
    const totals = computeShiftTotals(database, shift.id);
    const expectedCash = shift.openingCash + totals.cashSales - totals.cashRefunds + totals.paidIn - totals.paidOut;
    const { occurredAt: closedAt } = appendRecord(context, actor, 'shift_close', {
      id: shift.id,
      counted_cash: encodeMoney(countedCash),
      expected_cash: encodeMoney(expectedCash),
    });
    const closing = { ...totals, closedBy: actor.actorId, countedCash, expectedCash };
    saveShiftClosing(database, shift.id, closedAt, closing);
    return { ...shift, closedAt, closing };
  });
}

/** Negative when cash is missing. */
export function computeCashDifference({ countedCash, expectedCash }: CashCount): Halalas {
  return countedCash - expectedCash;
}

function computeShiftTotals(database: Database, shiftId: string): ShiftTotals {
  const invoices = aggregateShiftSales(database, shiftId, 'invoice');
  const creditNotes = aggregateShiftSales(database, shiftId, 'credit_note');
  const movements = listCashMovements(database, shiftId);
  const sumMovements = (direction: CashMovement['direction']) =>
    sumBy(movements, movement => (movement.direction === direction ? movement.amount : 0));
  return {
    invoiceCount: invoices.count,
    creditNoteCount: creditNotes.count,
    cashSales: invoices.cash,
    cardSales: invoices.card,
    cashRefunds: creditNotes.cash,
    cardRefunds: creditNotes.card,
    netVat: invoices.vat - creditNotes.vat,
    paidIn: sumMovements('paid_in'),
    paidOut: sumMovements('paid_out'),
  };
}

import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { type ShiftClosing, shifts } from '@/shared/database/schema/shifts';
import type { Instant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';

export type Shift = typeof shifts.$inferSelect;
export type ClosedShift = Shift & { closedAt: Instant; closing: ShiftClosing };

const getOpenShiftQuery = prepareQuery(database => database.select().from(shifts).where(isNull(shifts.closedAt)));

export function findOpenShift(database: Database): Shift | undefined {
  return getOpenShiftQuery(database).get();
}

export function getClosedShift(database: Database, shiftId: string): ClosedShift {
  const shift = database
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), isNotNull(shifts.closedAt)))
    .get();
  return requireValue(shift, `closed shift ${shiftId}`) as ClosedShift;
}

/** Returns the latest closed shifts of `cashierId`, or of every member. */
export function listClosedShifts(database: Database, limit: number, cashierId?: string): ClosedShift[] {
  return database
    .select()
    .from(shifts)
    .where(and(isNotNull(shifts.closedAt), cashierId ? eq(shifts.cashierId, cashierId) : undefined))
    .orderBy(desc(shifts.closedAt))
    .limit(limit)
    .all() as ClosedShift[];
}

export function insertShift(database: Database, shift: typeof shifts.$inferInsert): void {
  database.insert(shifts).values(shift).run();
}

export function saveShiftClosing(database: Database, shiftId: string, closedAt: Instant, closing: ShiftClosing): void {
  database.update(shifts).set({ closedAt, closing }).where(eq(shifts.id, shiftId)).run();
}

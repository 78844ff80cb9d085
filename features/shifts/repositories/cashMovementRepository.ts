import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { cashMovements } from '@/shared/database/schema/shifts';

export type CashMovement = typeof cashMovements.$inferSelect;

export function listCashMovements(database: Database, shiftId: string): CashMovement[] {
  return database
    .select()
    .from(cashMovements)
    .where(eq(cashMovements.shiftId, shiftId))
    .orderBy(cashMovements.occurredAt)
    .all();
}

export function insertCashMovement(database: Database, movement: CashMovement): void {
  database.insert(cashMovements).values(movement).run();
}

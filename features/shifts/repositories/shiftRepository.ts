import { isNull } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { shifts } from '@/shared/database/schema/shifts';

export type Shift = typeof shifts.$inferSelect;

export function findOpenShift(database: Database): Shift | undefined {
  return database.select().from(shifts).where(isNull(shifts.closedAt)).get();
}

export function insertShift(database: Database, shift: typeof shifts.$inferInsert): void {
  database.insert(shifts).values(shift).run();
}

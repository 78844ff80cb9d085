import type { Database } from '@/shared/database/database';
import { clockWarnings } from '@/shared/database/schema/invoicing';
import { upsertRow } from '@/shared/database/upsertRow';

export type ClockWarning = Omit<typeof clockWarnings.$inferSelect, 'id'>;

export function findClockWarning(database: Database): ClockWarning | undefined {
  return database.select().from(clockWarnings).get();
}

export function saveClockWarning(database: Database, warning: ClockWarning): void {
  upsertRow(database, clockWarnings, { ...warning, id: 1 });
}

export function deleteClockWarning(database: Database): void {
  database.delete(clockWarnings).run();
}

import { gt, inArray, lt, or } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { serverLevels } from '@/shared/database/schema/inventory';

export type ServerLevel = typeof serverLevels.$inferSelect;

export function listServerLevels(database: Database, productIds: string[]): ServerLevel[] {
  return database.select().from(serverLevels).where(inArray(serverLevels.productId, productIds)).all();
}

export function upsertServerLevel(database: Database, level: ServerLevel): void {
  database.insert(serverLevels).values(level).onConflictDoUpdate({ target: serverLevels.productId, set: level }).run();
}

/** Deletes the levels that were pulled in any other epoch, and returns their product ids. */
export function deleteStaleServerLevels(database: Database, epoch: string): string[] {
  const levels = database
    .delete(serverLevels)
    // SQLite uses an index for two ranges, but not for `<>`.
    .where(or(lt(serverLevels.epoch, epoch), gt(serverLevels.epoch, epoch)))
    .returning({ productId: serverLevels.productId })
    .all();
  return levels.map(level => level.productId);
}

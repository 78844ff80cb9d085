import { and, eq, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { countDraftLines, countDrafts, stockLevels } from '@/shared/database/schema/inventory';

export type CountDraft = typeof countDrafts.$inferSelect;
export type CountLine = typeof countDraftLines.$inferSelect;

export function findCountDraft(database: Database): CountDraft | undefined {
  return database.select().from(countDrafts).get();
}

export function insertCountDraft(database: Database, draft: CountDraft): void {
  database.insert(countDrafts).values(draft).run();
}

export function deleteCountDraft(database: Database): void {
  database.delete(countDraftLines).run();
  database.delete(countDrafts).run();
}

export function listCountLines(database: Database): CountLine[] {
  return database.select().from(countDraftLines).orderBy(countDraftLines.countedAt).all();
}

export function findCountLine(database: Database, productId: string): CountLine | undefined {
  return database.select().from(countDraftLines).where(eq(countDraftLines.productId, productId)).get();
}

export function upsertCountLine(database: Database, line: CountLine): void {
  database
    .insert(countDraftLines)
    .values(line)
    .onConflictDoUpdate({ target: countDraftLines.productId, set: line })
    .run();
}

export function deleteCountLine(database: Database, productId: string): void {
  database.delete(countDraftLines).where(eq(countDraftLines.productId, productId)).run();
}

/** A level that has not moved since a line was counted is the level at that instant, late moves included. */
export function refreshExpectedQuantities(database: Database): void {
  database
    .update(countDraftLines)
    .set({ expectedQuantity: sql`${stockLevels.quantity}` })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.productId, countDraftLines.productId),
        lte(stockLevels.movedAt, countDraftLines.countedAt),
        ne(stockLevels.quantity, countDraftLines.expectedQuantity)
      )
    )
    .run();
}

import { and, desc, eq, gt, inArray, lt, lte, notExists, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { localMoves } from '@/shared/database/schema/inventory';
import { outbox } from '@/shared/database/schema/sync';
import type { Instant } from '@/shared/utils/dates';

export type NewMove = typeof localMoves.$inferInsert;
export type StoredMove = typeof localMoves.$inferSelect;

export function insertMoves(database: Database, moves: NewMove[]): void {
  database.insert(localMoves).values(moves).run();
}

/** Lists the moves of the records after `sequenceNumber`, oldest first. */
export function listMovesAfter(database: Database, productIds: string[], sequenceNumber: number): StoredMove[] {
  return database
    .select()
    .from(localMoves)
    .where(
      and(
        inArray(localMoves.productId, productIds),
        gt(localMoves.sequenceNumber, sequenceNumber),
        excludeFailedRecords(database)
      )
    )
    .orderBy(localMoves.occurredAt, localMoves.id)
    .all();
}

export function listRecentMoves(database: Database, productId: string, limit: number): StoredMove[] {
  return database
    .select()
    .from(localMoves)
    .where(and(eq(localMoves.productId, productId), excludeFailedRecords(database)))
    .orderBy(desc(localMoves.sequenceNumber), desc(localMoves.id))
    .limit(limit)
    .all();
}

export function deleteSyncedMoves(database: Database, lastSequenceNumber: number, occurredBefore: Instant): void {
  database
    .delete(localMoves)
    .where(and(lt(localMoves.occurredAt, occurredBefore), lte(localMoves.sequenceNumber, lastSequenceNumber)))
    .run();
}

function excludeFailedRecords(database: Database): SQL {
  return notExists(
    database
      .select({ id: outbox.id })
      .from(outbox)
      .where(and(eq(outbox.sequenceNumber, localMoves.sequenceNumber), eq(outbox.status, 'failed')))
  );
}

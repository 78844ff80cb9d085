import { and, desc, eq, gt, inArray, isNull, lt, lte, ne, or } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { prepareInsert } from '@/shared/database/prepareInsert';
import { localMoves } from '@/shared/database/schema/inventory';
import { outbox } from '@/shared/database/schema/sync';
import type { Instant } from '@/shared/utils/dates';

const RECENT_MOVE_LIMIT = 200;
const IS_RECORD_OF_MOVE = eq(outbox.sequenceNumber, localMoves.sequenceNumber);
const IS_NOT_FAILED = or(isNull(outbox.status), ne(outbox.status, 'failed'));

export type NewMove = typeof localMoves.$inferInsert;
export type StoredMove = typeof localMoves.$inferSelect;

const insertMove = prepareInsert(localMoves);

export function insertMoves(database: Database, moves: NewMove[]): void {
  moves.forEach(move => insertMove(database, move));
}

/** Lists the moves of the records after `sequenceNumber`, oldest first. */
export function listMovesAfter(database: Database, productIds: string[], sequenceNumber: number): StoredMove[] {
  const rows = database
    .select({ move: localMoves })
    .from(localMoves)
    .leftJoin(outbox, IS_RECORD_OF_MOVE)
    .where(and(inArray(localMoves.productId, productIds), gt(localMoves.sequenceNumber, sequenceNumber), IS_NOT_FAILED))
    .orderBy(localMoves.occurredAt, localMoves.id)
    .all();
  return rows.map(row => row.move);
}

/** Newest first. */
export function listRecentMoves(database: Database, productId: string): (StoredMove & { isPending: boolean })[] {
  const rows = database
    .select({ move: localMoves, status: outbox.status })
    .from(localMoves)
    .leftJoin(outbox, IS_RECORD_OF_MOVE)
    .where(and(eq(localMoves.productId, productId), IS_NOT_FAILED))
    .orderBy(desc(localMoves.sequenceNumber), desc(localMoves.id))
    .limit(RECENT_MOVE_LIMIT)
    .all();
  return rows.map(({ move, status }) => ({ ...move, isPending: status === 'pending' }));
}

export function deleteSyncedMoves(database: Database, lastSequenceNumber: number, occurredBefore: Instant): void {
  database
    .delete(localMoves)
    .where(and(lt(localMoves.occurredAt, occurredBefore), lte(localMoves.sequenceNumber, lastSequenceNumber)))
    .run();
}

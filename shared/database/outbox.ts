/** The queue of offline writes. A record is appended in the transaction of the write that it describes. */
import { and, count, eq, inArray, lt } from 'drizzle-orm';

import type { DeviceRecord, RecordPayload, RecordType, Schemas } from '../api/types';
import type { ServiceContext } from '../context/ServiceContext';
import { encodeInstant, type Instant } from '../utils/dates';
import type { Database } from './database';
import { prepareInsert } from './prepareInsert';
import { documents } from './schema/invoicing';
import { outbox } from './schema/sync';
import { estimateServerTime } from './syncState';

/** Who performs a write, and who approved it where their role is not enough. */
export interface Actor {
  actorId: string;
  approvedBy?: string | null;
}

export type OutboxStatus = (typeof outbox.$inferSelect)['status'];

export interface AppendedRecord {
  sequenceNumber: number;
  occurredAt: Instant;
}

type SignedRecordType = Extract<DeviceRecord, { payload: { xml: string } }>['type'];
type StoredPayload<Type extends RecordType> = Omit<RecordPayload<Type>, 'xml'>;

const insertRecord = prepareInsert(outbox);

export function appendRecord<Type extends Exclude<RecordType, SignedRecordType>>(
  context: ServiceContext,
  actor: Actor,
  type: Type,
  payload: RecordPayload<Type>
): AppendedRecord {
  return appendRow(context, actor, { type, payload });
}

/** Refers to the stored document instead of copying its XML, which is most of a sale's size. */
export function appendSignedRecord<Type extends SignedRecordType>(
  context: ServiceContext,
  actor: Actor,
  type: Type,
  documentId: string,
  payload: StoredPayload<Type>
): AppendedRecord {
  return appendRow(context, actor, { type, payload, documentId });
}

function appendRow(
  context: ServiceContext,
  { actorId, approvedBy }: Actor,
  content: Pick<typeof outbox.$inferInsert, 'type' | 'payload' | 'documentId'>
): AppendedRecord {
  const occurredAt = estimateServerTime(context);
  const id = context.platform.crypto.generateId();
  const sequenceNumber = insertRecord(context.database, { id, actorId, approvedBy, occurredAt, ...content });
  context.events.emit('syncRequested');
  return { sequenceNumber, occurredAt };
}

export function listPendingRecords(database: Database, limit: number): DeviceRecord[] {
  const rows = database
    .select({ row: outbox, xml: documents.xml })
    .from(outbox)
    .leftJoin(documents, eq(documents.id, outbox.documentId))
    .where(eq(outbox.status, 'pending'))
    .orderBy(outbox.sequenceNumber)
    .limit(limit)
    .all();
  return rows.map(
    ({ row, xml }) =>
      ({
        id: row.id,
        sequence_number: row.sequenceNumber,
        type: row.type,
        actor_id: row.actorId,
        approved_by: row.approvedBy,
        occurred_at: encodeInstant(row.occurredAt),
        payload: xml === null ? row.payload : { ...row.payload, xml },
      }) as DeviceRecord
  );
}

export function listPendingPayloads<Type extends RecordType>(database: Database, type: Type): StoredPayload<Type>[] {
  const rows = database
    .select({ payload: outbox.payload })
    .from(outbox)
    .where(and(eq(outbox.status, 'pending'), eq(outbox.type, type)))
    .orderBy(outbox.sequenceNumber)
    .all();
  return rows.map(row => row.payload as StoredPayload<Type>);
}

/** Counts the pending and failed records of `types`, or of every type. */
export function countUnsyncedRecords(database: Database, ...types: RecordType[]): number {
  const hasType = types.length > 0 ? inArray(outbox.type, types) : undefined;
  const isUnsynced = inArray(outbox.status, ['pending', 'failed']);
  return database.select({ count: count() }).from(outbox).where(and(isUnsynced, hasType)).get()?.count ?? 0;
}

export function getRecordStatus(database: Database, sequenceNumber: number): OutboxStatus {
  const row = database
    .select({ status: outbox.status })
    .from(outbox)
    .where(eq(outbox.sequenceNumber, sequenceNumber))
    .get();
  // Only acknowledged records are ever deleted.
  return row?.status ?? 'acknowledged';
}

export function saveRecordResult(
  database: Database,
  sequenceNumber: number,
  { error }: Schemas['RecordResult'],
  answeredAt: Instant
): void {
  database
    .update(outbox)
    .set({
      status: error ? 'failed' : 'acknowledged',
      errorCode: error?.code ?? null,
      errorMessage: error?.message ?? null,
      answeredAt,
    })
    .where(eq(outbox.sequenceNumber, sequenceNumber))
    .run();
}

export function requeueRecords(database: Database, status: OutboxStatus): void {
  database.update(outbox).set({ status: 'pending' }).where(eq(outbox.status, status)).run();
}

/** Considers only the oldest `limit` records, so its cost does not grow with the outbox. */
export function deleteAcknowledgedRecords(database: Database, answeredBefore: Instant, limit: number): void {
  const oldestRecords = database
    .select({ sequenceNumber: outbox.sequenceNumber })
    .from(outbox)
    .where(eq(outbox.status, 'acknowledged'))
    .orderBy(outbox.sequenceNumber)
    .limit(limit);
  database
    .delete(outbox)
    .where(and(inArray(outbox.sequenceNumber, oldestRecords), lt(outbox.answeredAt, answeredBefore)))
    .run();
}

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DeviceRecord } from '@/shared/api/types';

export const outbox = sqliteTable(
  'outbox',
  {
    sequenceNumber: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    type: text().$type<DeviceRecord['type']>().notNull(),
    status: text({ enum: ['pending', 'acknowledged', 'failed'] })
      .notNull()
      .default('pending'),
    actorId: text().notNull(),
    approvedBy: text(),
    occurredAt: integer().notNull(),
    /** By the server's clock. */
    answeredAt: integer(),
    errorCode: text(),
    errorMessage: text(),
    payload: text({ mode: 'json' }).$type<object>().notNull(),
    /** The document whose XML completes the payload when the record is sent. */
    documentId: text(),
  },
  table => [index('outbox_status').on(table.status), index('outbox_status_type').on(table.status, table.type)]
);

/** One row, written by each pull. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text().notNull(),
  epoch: text().notNull(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull(),
  pulledAt: integer().notNull(),
  /** From the first page of a new epoch until the records that it requeued have been pushed. */
  isReplaying: integer({ mode: 'boolean' }).notNull().default(false),
});

/** What the server needs to accept this device's records if it is restored from a backup that lacks the device. */
export const recoveryTokens = sqliteTable('recovery_tokens', {
  deviceId: text().primaryKey(),
  isStale: integer({ mode: 'boolean' }).notNull().default(true),
  token: text().notNull(),
});

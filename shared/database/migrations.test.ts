import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeSqlite } from '@/dev/standIns/nodeSqlite';

import { openDatabase } from './database';
import bundle from './migrations/bundle.json';
import { listPendingRecords } from './outbox';
import type { SqliteConnection } from './SqliteConnection';

/** A database as the first release left it. */
function createFirstFormatDatabase(): SqliteConnection {
  const connection = openNodeSqlite();
  connection.execSync(bundle.migrations.m0000);
  connection.execSync(`
    PRAGMA foreign_keys = OFF;
    CREATE TABLE __drizzle_migrations (id SERIAL PRIMARY KEY, hash text NOT NULL, created_at numeric);
    INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', ${bundle.journal.entries[0]!.when})`);
  connection.execSync(readFileSync(path.join(__dirname, '../../tests/fixtures/database-0000.sql'), 'utf8'));
  return connection;
}

function selectRows<Row>(connection: SqliteConnection, statement: string): Row[] {
  return connection.prepareSync(statement).executeSync([]).getAllSync() as Row[];
}

function readAllTables(connection: SqliteConnection): Record<string, unknown[]> {
  const tables = selectRows<{ name: string }>(
    connection,
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> '__drizzle_migrations'"
  );
  return Object.fromEntries(tables.map(({ name }) => [name, selectRows(connection, `SELECT * FROM ${name}`)]));
}

test('an upgrade keeps every row of the first format', async () => {
  const connection = createFirstFormatDatabase();
  const expectedTables = readAllTables(connection);
  await openDatabase(connection);
  expect(readAllTables(connection)).toMatchObject(expectedTables);
});

test('a sale that was queued in the first format is pushed with its XML', async () => {
  const connection = createFirstFormatDatabase();
  const [document] = selectRows<{ xml: string }>(connection, 'SELECT xml FROM documents');
  const records = listPendingRecords(await openDatabase(connection), 10);
  expect(records.find(record => record.type === 'sale')?.payload.xml).toBe(document!.xml);
});

/** Collects drizzle-kit's output into one JSON file, which Metro, Jest and tsx can all import without a plugin. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../shared/database/migrations');

function readMigrationFile(name: string): string {
  return readFileSync(path.join(MIGRATION_DIRECTORY, name), 'utf8');
}

const journal = JSON.parse(readMigrationFile('meta/_journal.json')) as { entries: { idx: number; tag: string }[] };
const migrations = Object.fromEntries(
  journal.entries.map(entry => [`m${String(entry.idx).padStart(4, '0')}`, readMigrationFile(`${entry.tag}.sql`)])
);
writeFileSync(path.join(MIGRATION_DIRECTORY, 'bundle.json'), `${JSON.stringify({ journal, migrations }, null, 2)}\n`);

import { openNodeSqlite } from '@/dev/standIns/nodeSqlite';

import { type Database, openDatabase, runTransaction } from './database';
import { RowCache } from './RowCache';
import { categories } from './schema/catalog';
import { upsertRow } from './upsertRow';

const cache = new RowCache(categories, categories.id, row => row.id);

let database: Database;

function saveCategory(id: string, nameEn: string): void {
  cache.updateRows(database, () => {
    upsertRow(database, categories, { id, nameAr: '', nameEn, sortOrder: 0, isDeleted: false, updatedAt: 0 });
    return [id];
  });
}

function listNames(): string[] {
  return [...cache.getRows(database).values()].map(row => row.nameEn);
}

beforeEach(async () => {
  database = await openDatabase(openNodeSqlite());
  saveCategory('a', 'Fruit');
  saveCategory('b', 'Dates');
  cache.getRows(database);
});

test('updated and inserted rows are read again', () => {
  saveCategory('b', 'Herbs');
  saveCategory('c', 'Nuts');
  expect(listNames()).toEqual(['Fruit', 'Herbs', 'Nuts']);
});

test('an unchanged row keeps its identity', () => {
  const row = cache.getRows(database).get('a');
  saveCategory('b', 'Herbs');
  expect(cache.getRows(database).get('a')).toBe(row);
});

test('a write that bypasses the cache is seen after a later update', () => {
  database.delete(categories).run();
  saveCategory('c', 'Nuts');
  expect(listNames()).toEqual(['Nuts']);
});

test('rows that were read in a rolled-back transaction are discarded', () => {
  const saveAndFail = () => {
    saveCategory('c', 'Nuts');
    cache.getRows(database);
    throw new Error('rollback');
  };
  expect(() => runTransaction(database, saveAndFail)).toThrow('rollback');
  expect(listNames()).toEqual(['Fruit', 'Dates']);
});

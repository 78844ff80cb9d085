import { memoizeByIdentity } from '../utils/memoize';
import type { Database } from './database';

/** Builds a query once for each database. Drizzle takes longer to build a small query than SQLite takes to run it. */
export function prepareQuery<Query>(
  buildQuery: (database: Database) => { prepare: () => Query }
): (database: Database) => Query {
  return memoizeByIdentity((database: Database) => buildQuery(database).prepare());
}

import type { Table } from 'drizzle-orm';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../context/useServices';
import type { Database } from '../database/database';

/**
 * Returns `read(database, ...parameters)`, and reads again after a write to one of `tables`.
 * `read` and `parameters` are compared by identity: pass a module-level function and primitive values.
 */
export function useLiveQuery<Parameters extends unknown[], Result>(
  tables: readonly Table[],
  read: (database: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const { database } = useServices();
  const revision = useSyncExternalStore(database.changes.addListener, () => database.changes.getRevision(tables));
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => read(database, ...parameters), [database, revision, read, ...parameters]);
}

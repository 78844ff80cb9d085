import { deleteClosedShifts, deleteReportedSales } from '@/features/sales/repositories/retentionRepository';
import { type Database, runTransaction } from '@/shared/database/database';
import { deleteAcknowledgedRecords } from '@/shared/database/outbox';
import { DAY_MS, type Instant } from '@/shared/utils/dates';

/** A server that is restored from a backup of up to this age regains every record. */
const RECORD_RETENTION_MS = 30 * DAY_MS;
const SALE_RETENTION_MS = 90 * DAY_MS;
/** Keeps one call short. It runs after every sync cycle, so it deletes faster than a shop sells. */
const DELETION_LIMIT = 50;

/** Bounds the device's storage. It takes `serverTime` so that a wrong device clock deletes nothing. */
export function pruneHistory(database: Database, serverTime: Instant): void {
  runTransaction(database, () => {
    deleteAcknowledgedRecords(database, serverTime - RECORD_RETENTION_MS, DELETION_LIMIT);
    deleteReportedSales(database, serverTime - SALE_RETENTION_MS, DELETION_LIMIT);
    deleteClosedShifts(database, serverTime - SALE_RETENTION_MS);
  });
}

import { setRecoveryTokenStale } from '@/features/auth/repositories/recoveryTokenRepository';
import { applyCatalogChanges } from '@/features/catalog/services/applyCatalogChanges';
import { applyInventoryChanges } from '@/features/inventory/services/applyInventoryChanges';
import { markDecisionsForUpload } from '@/features/invoicing/repositories/documentRepository';
import { applyZatcaChanges } from '@/features/invoicing/services/applyZatcaChanges';
import { signRequestedReplacements } from '@/features/onboarding/services/replaceDocument';
import { applyPurchasingChanges } from '@/features/purchasing/services/applyPurchasingChanges';
import { applyStoreChanges } from '@/features/stores/services/applyStoreChanges';
import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { requeueRecords } from '@/shared/database/outbox';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { decodeInstant } from '@/shared/utils/dates';

/** Saves a page and its cursor in one transaction. */
export function applyPullPage(context: ServiceContext, page: PullPage): void {
  const { database, platform } = context;
  const pulledAt = platform.clock.getTime();
  runTransaction(database, () => {
    // A new epoch means that the server was restored from a backup, and may lack what it had acknowledged.
    const previousState = findSyncState(database);
    const isNewEpoch = previousState !== undefined && previousState.epoch !== page.epoch;
    if (isNewEpoch) {
      requeueRecords(database, 'acknowledged');
      markDecisionsForUpload(database);
      setRecoveryTokenStale(database, true);
    }
    saveSyncState(database, {
      cursor: page.cursor,
      epoch: page.epoch,
      clockOffsetMs: decodeInstant(page.server_time) - pulledAt,
      pulledAt,
      isReplaying: isNewEpoch || previousState?.isReplaying,
    });
    applyStoreChanges(context, page);
    applyCatalogChanges(context, page);
    applyInventoryChanges(context, page);
    applyPurchasingChanges(context, page);
    applyZatcaChanges(context, page);
  });
  // A later page could still hold the corrected seller or item data.
  if (!page.has_more) signRequestedReplacements(context);
}

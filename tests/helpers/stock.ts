import type { ActiveDevice } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { applyInventoryChanges } from '@/features/inventory/services/applyInventoryChanges';
import { saveBranch } from '@/features/stores/repositories/storeRepository';
import type { PullPage, Schemas } from '@/shared/api/types';
import { encodeInstant } from '@/shared/utils/dates';
import type { Thousandths } from '@/shared/utils/quantity';

type PulledLevel = Partial<Schemas['StockLevelResponse']> & { product_id: string; quantity: string };

/** Applies a pull page that holds only `levels`, without a server. The average cost defaults to 3.00. */
export function pullLevels(device: ActiveDevice, levels: PulledLevel[], overrides: Partial<PullPage> = {}): void {
  const defaults = { average_cost: '3.00', recent_receipts: [], moved_at: encodeInstant(0), counted_at: null };
  const page = {
    epoch: 'first',
    has_more: false,
    last_sequence_number: 0,
    server_time: encodeInstant(device.platform.clock.getTime()),
    changes: { inventory: { stock_levels: levels.map(level => ({ ...defaults, ...level })) } },
    ...overrides,
  };
  applyInventoryChanges(device, page as PullPage);
}

export function getQuantity({ database }: ActiveDevice, product: Product): Thousandths {
  return getStockLevel(database, product.id).quantity;
}

export function addOfflineBranch({ database, platform }: ActiveDevice, name = 'Malaz', isActive = true): string {
  const id = platform.crypto.generateId();
  saveBranch(database, { ...SAMPLE_SETUP.branch, id, name, is_active: isActive });
  return id;
}

/** A clock that never returns the same instant twice, so that counts and moves have a definite order. */
export function createIncreasingClock(): ActiveDevice['platform']['clock'] {
  let instant = 0;
  return { getTime: () => (instant = Math.max(instant + 1, Date.now())) };
}

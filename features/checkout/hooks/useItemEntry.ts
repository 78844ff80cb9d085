import { useCallback, useState } from 'react';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { addLineQuantity } from '@/features/sales/services/cartEditing';
import { normalizeCode, resolveScan, type ScannedItem } from '@/features/scanning/services/resolveScan';
import { getStore } from '@/features/stores/repositories/storeRepository';
import { useServices } from '@/shared/context/useServices';
import { RuleError } from '@/shared/utils/errors';
import { logger } from '@/shared/utils/logger';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import { resolveSearchText } from '../services/searchSubmission';

export interface AddedItem {
  product: Product;
  quantity: Thousandths;
}

export interface EntryFailure {
  error: unknown;
  code?: string;
}

export interface ItemEntry {
  /** The oldest product that is waiting for its quantity. */
  pendingItem: { id: string; product: Product } | undefined;
  lastScan: AddedItem | undefined;
  /** A later successful scan does not clear it, or a cashier who scans quickly would miss it. */
  failure: EntryFailure | undefined;
  /** Its identity is stable. */
  selectProduct: (product: Product) => void;
  /** Its identity is stable. */
  requestQuantity: (product: Product) => void;
  scanCode: (code: string) => void;
  /** Returns false when `text` is only a search, with no single item to add. */
  submitSearch: (text: string) => boolean;
  closePendingItem: () => void;
  clearFailure: () => void;
}

/** Adds tapped and scanned items synchronously. `useAction` is unsuitable: it ignores a call that overlaps another. */
export function useItemEntry(): ItemEntry {
  const context = useServices();
  const { database, platform } = context;
  const [queue, setQueue] = useState<NonNullable<ItemEntry['pendingItem']>[]>([]);
  const [lastScan, setLastScan] = useState<AddedItem>();
  const [failure, setFailure] = useState<EntryFailure>();
  const [pendingItem] = queue;
  const clearFailure = useCallback(() => setFailure(undefined), []);

  const reportFailure = useCallback(
    (error: unknown, code?: string) => {
      if (!(error instanceof RuleError)) logger.error(error);
      platform.haptics.playFeedback('error');
      setLastScan(undefined);
      setFailure({ error, code });
    },
    [platform]
  );

  const requestQuantity = useCallback(
    (product: Product) => {
      const item = { id: platform.crypto.generateId(), product };
      // A tap while an item is pending is the second half of a double tap.
      setQueue(items => (items.length === 0 ? [item] : items));
    },
    [platform]
  );

  const selectProduct = useCallback(
    (product: Product) => {
      clearFailure();
      if (product.sellMode === 'weight') return requestQuantity(product);
      try {
        addLineQuantity(context, product, { quantity: QUANTITY_SCALE });
      } catch (error) {
        reportFailure(error);
      }
    },
    [context, clearFailure, reportFailure, requestQuantity]
  );

  function addScannedItem({ product, labelQuantity }: ScannedItem): void {
    if (!labelQuantity && product.sellMode === 'weight') {
      const item = { id: platform.crypto.generateId(), product };
      setQueue(items => [...items, item]);
    } else {
      const entry = labelQuantity ?? { quantity: QUANTITY_SCALE };
      addLineQuantity(context, product, entry);
      setLastScan({ product, quantity: entry.quantity });
    }
    platform.haptics.playFeedback('success');
  }

  function handleText(text: string, resolveItem: () => ScannedItem | undefined): boolean {
    try {
      const item = resolveItem();
      if (!item) return false;
      addScannedItem(item);
    } catch (error) {
      reportFailure(error, normalizeCode(text));
    }
    return true;
  }

  return {
    pendingItem,
    lastScan,
    failure,
    selectProduct,
    requestQuantity,
    scanCode: code => handleText(code, () => resolveScan(database, code, getStore(database).labelLayouts)),
    submitSearch: text => handleText(text, () => resolveSearchText(database, text)),
    closePendingItem: () => setQueue(items => items.filter(item => item !== pendingItem)),
    clearFailure,
  };
}

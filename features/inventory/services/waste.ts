import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import type { Instant } from '@/shared/utils/dates';
import { type Halalas, multiplyPrice } from '@/shared/utils/money';
import { encodeQuantity } from '@/shared/utils/quantity';

import { getStockLevel } from '../repositories/stockRepository';
import { checkQuantity, type StockEntry } from './stockEntry';
import { applyLocalMoves } from './stockMoves';

export type WasteReason = Schemas['WasteReason'];
export const WASTE_REASONS: WasteReason[] = ['spoiled', 'damaged', 'expired'];

export interface NewWaste extends StockEntry {
  reason: WasteReason;
}

export interface Waste extends NewWaste {
  id: string;
  cost: Halalas;
  occurredAt: Instant;
}

export function recordWaste(context: ServiceContext, actor: Actor, { productId, quantity, reason }: NewWaste): Waste {
  const { database, platform } = context;
  checkQuantity(quantity);
  const id = platform.crypto.generateId();
  const cost = multiplyPrice(getStockLevel(database, productId).averageCost, quantity);
  return runTransaction(database, () => {
    const payload = { id, product_id: productId, quantity: encodeQuantity(quantity), reason };
    const record = appendRecord(context, actor, 'waste', payload);
    applyLocalMoves(context, record, [{ type: 'waste', productId, quantity: -quantity, reason }]);
    return { id, productId, quantity, reason, cost, occurredAt: record.occurredAt };
  });
}

export function reverseWaste(context: ServiceContext, actor: Actor, waste: Waste): void {
  const { id, productId, quantity, reason, occurredAt } = waste;
  runTransaction(context.database, () => {
    const record = appendRecord(context, actor, 'waste_reversal', { waste_id: id });
    applyLocalMoves(context, record, [{ type: 'waste', productId, quantity, reason, occurredAt }]);
  });
}

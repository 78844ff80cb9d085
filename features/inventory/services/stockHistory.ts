import { getBranch } from '@/features/stores/repositories/storeRepository';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { decodeInstant, type Instant } from '@/shared/utils/dates';
import { decodeMoney, type Halalas } from '@/shared/utils/money';
import { decodeQuantity, type Thousandths } from '@/shared/utils/quantity';

import { listRecentMoves } from '../repositories/moveRepository';

export interface HistoryMove {
  key: string;
  type: Schemas['MoveType'];
  quantity: Thousandths;
  /** Null where only the server knows it. */
  cost: Halalas | null;
  reason: Schemas['WasteReason'] | null;
  occurredAt: Instant;
  otherBranchId: string | null;
  isPending: boolean;
}

export function listDeviceMoves(database: Database, productId: string): HistoryMove[] {
  return listRecentMoves(database, productId).map(move => ({ ...move, key: `device-${move.id}`, otherBranchId: null }));
}

export async function fetchMovePage(
  { api, database }: ServiceContext,
  productId: string,
  cursor: number | null
): Promise<{ moves: HistoryMove[]; nextCursor: number | null }> {
  const query = { branch_id: getBranch(database).id, product_id: productId, before: cursor };
  const page = await readData(api.GET('/stock/moves', { params: { query } }));
  const moves = page.moves.map(move => ({
    key: `server-${move.id}`,
    type: move.type,
    quantity: decodeQuantity(move.quantity),
    cost: decodeMoney(move.cost),
    reason: move.reason,
    occurredAt: decodeInstant(move.occurred_at),
    otherBranchId: move.other_branch_id,
    isPending: false,
  }));
  return { moves, nextCursor: page.next_cursor };
}

export function fetchCountPage(
  { api, database }: ServiceContext,
  cursor: string | null
): Promise<Schemas['CountPage']> {
  const query = { branch_id: getBranch(database).id, before: cursor };
  return readData(api.GET('/stock/counts', { params: { query } }));
}

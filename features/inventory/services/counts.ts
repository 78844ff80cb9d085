import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { estimateServerTime } from '@/shared/database/syncState';
import { splitIntoChunks } from '@/shared/utils/chunks';
import { encodeInstant } from '@/shared/utils/dates';
import { requireValue, RuleError } from '@/shared/utils/errors';
import { encodeQuantity } from '@/shared/utils/quantity';

import {
  type CountDraft,
  type CountLine,
  deleteCountDraft,
  deleteCountLine,
  findCountDraft,
  findCountLine,
  insertCountDraft,
  listCountLines,
  upsertCountLine,
} from '../repositories/countRepository';
import { getStockLevel } from '../repositories/stockRepository';
import { checkQuantity, MAX_RECORD_LINES, type StockEntry } from './stockEntry';
import { applyLocalMoves } from './stockMoves';

/** Starts a count of one category, or of all products for null. A count in progress is kept. */
export function startCount(context: ServiceContext, categoryId: string | null): void {
  const { database, platform } = context;
  if (findCountDraft(database)) return;
  insertCountDraft(database, { id: platform.crypto.generateId(), categoryId, startedAt: estimateServerTime(context) });
}

export function saveCountLine(context: ServiceContext, entry: StockEntry): void {
  requireValue(findCountDraft(context.database), 'a count in progress');
  upsertCountLine(context.database, buildCountLine(context, entry));
}

/** Adds stock that was found in a second location. The line keeps its instant. */
export function addToCountLine({ database }: ServiceContext, { productId, quantity }: StockEntry): void {
  const line = requireValue(findCountLine(database, productId), `the count line of product ${productId}`);
  const countedQuantity = line.countedQuantity + quantity;
  checkQuantity(countedQuantity, line.countedQuantity);
  upsertCountLine(database, { ...line, countedQuantity });
}

export function removeCountLine({ database }: ServiceContext, productId: string): void {
  deleteCountLine(database, productId);
}

export function discardCount({ database }: ServiceContext): void {
  runTransaction(database, () => deleteCountDraft(database));
}

/** Posts the count in progress. Products without a line keep their level, and a repeated call changes nothing. */
export function submitCount(context: ServiceContext, actor: Actor): void {
  const { database } = context;
  runTransaction(database, () => {
    const draft = findCountDraft(database);
    if (!draft) return;
    const lines = listCountLines(database);
    if (lines.length === 0) throw new RuleError('inventory.errors.noLines', `Count ${draft.id} has no lines`);
    postCount(context, actor, draft, lines);
    deleteCountDraft(database);
  });
}

/** Posts a count of one product, independently of any count in progress. */
export function countProduct(context: ServiceContext, actor: Actor, entry: StockEntry): void {
  const count = { id: context.platform.crypto.generateId(), categoryId: null };
  runTransaction(context.database, () => postCount(context, actor, count, [buildCountLine(context, entry)]));
}

function buildCountLine(context: ServiceContext, { productId, quantity }: StockEntry): CountLine {
  checkQuantity(quantity, 0);
  return {
    productId,
    countedQuantity: quantity,
    expectedQuantity: getStockLevel(context.database, productId).quantity,
    countedAt: estimateServerTime(context),
  };
}

function postCount(
  context: ServiceContext,
  actor: Actor,
  count: Pick<CountDraft, 'id' | 'categoryId'>,
  lines: CountLine[]
): void {
  for (const recordLines of splitIntoChunks(lines, MAX_RECORD_LINES)) {
    const record = appendRecord(context, actor, 'stock_count', {
      id: count.id,
      category_id: count.categoryId,
      lines: recordLines.map(line => ({
        product_id: line.productId,
        counted_quantity: encodeQuantity(line.countedQuantity),
        counted_at: encodeInstant(line.countedAt),
      })),
    });
    const moves = recordLines.map(({ productId, countedQuantity, expectedQuantity, countedAt }) => ({
      type: 'count_adjust' as const,
      productId,
      countedQuantity,
      quantity: countedQuantity - expectedQuantity,
      occurredAt: countedAt,
    }));
    applyLocalMoves(context, record, moves);
  }
}

import { listActivePrices } from '@/features/catalog/repositories/priceRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { applyLocalMoves, type LocalMove } from '@/features/inventory/services/stockMoves';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { estimateServerTime } from '@/shared/database/syncState';
import { requireValue, RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';

import { getPurchase, type Purchase, savePurchase } from '../repositories/purchaseRepository';
import { checkLineCount, createDraft, editDraft, getDraft } from './drafts';
import { computePurchaseAmounts, type LineValues } from './purchaseAmounts';
import { encodeReceivedPurchase } from './purchasingEncoding';

export function isLineComplete(line: LineValues): boolean {
  return line.price !== null && line.quantity > 0;
}

/** Adds the draft's complete lines to the stock. Its other lines move to a new draft. */
export function receivePurchase(context: ServiceContext, actor: Actor, purchaseId: string): Purchase {
  const { database } = context;
  return runTransaction(database, () => {
    const draft = moveIncompleteLines(context, actor, getDraft(database, purchaseId));
    if (draft.lines.length === 0)
      throw new RuleError('purchasing.errors.nothingToReceive', `Purchase id=${purchaseId} has no complete line`);
    checkLineCount(draft.lines.length);
    const purchase: Purchase = {
      ...draft,
      status: 'received',
      receivedAt: draft.originalReceivedAt ?? estimateServerTime(context),
      lines: draft.lines.map(line => ({
        ...line,
        previousAverageCost: getStockLevel(database, line.productId).averageCost,
        previousSellingPrice: findRegularPrice(database, line.productId),
      })),
    };
    savePurchase(database, purchase);
    const record = appendRecord(context, actor, 'purchase_receipt', encodeReceivedPurchase(purchase));
    applyLocalMoves(context, record, buildReceiptMoves(purchase));
    return purchase;
  });
}

export function reversePurchase(context: ServiceContext, actor: Actor, purchaseId: string): void {
  const purchase = getPurchase(context.database, purchaseId);
  if (purchase.status !== 'received') {
    const message = `Expected a received purchase, found id=${purchaseId} status=${purchase.status}`;
    throw new RuleError('purchasing.errors.notReversible', message);
  }
  // Dated at the receipt: a count taken since then has already corrected the quantity.
  const moves = buildReceiptMoves(purchase).map((move): LocalMove => ({
    ...move,
    type: 'purchase_reversal',
    quantity: -move.quantity,
    cost: -move.cost,
  }));
  runTransaction(context.database, () => {
    const record = appendRecord(context, actor, 'purchase_reversal', encodeReceivedPurchase(purchase));
    savePurchase(context.database, { ...purchase, status: 'reversed', reversedAt: record.occurredAt });
    applyLocalMoves(context, record, moves.reverse());
  });
}

/** Returns `draft` without the lines that were moved. */
function moveIncompleteLines(context: ServiceContext, actor: Actor, draft: Purchase): Purchase {
  const savedLines = draft.lines.filter(line => !isLineComplete(line));
  if (savedLines.length === 0) return draft;
  createDraft(context, actor, { details: { supplierId: draft.supplierId, vatMode: draft.vatMode }, savedLines });
  return editDraft(context, actor, draft.id, { removedLineIds: savedLines.map(line => line.id) });
}

/** Ignores a price for today only, which is a markdown and not the margin to keep. */
function findRegularPrice(database: Database, productId: string): Halalas | null {
  return listActivePrices(database, productId).find(({ scope }) => scope !== 'branch_today')?.price ?? null;
}

function buildReceiptMoves(purchase: Purchase): (LocalMove & { cost: Halalas })[] {
  const occurredAt = requireValue(purchase.receivedAt, `receivedAt of purchase ${purchase.id}`);
  return computePurchaseAmounts(purchase).costedLines.map(({ productId, quantity, cost }) => ({
    type: 'purchase',
    referenceId: purchase.id,
    occurredAt,
    productId,
    quantity,
    cost,
  }));
}

import { getEditTime } from '@/features/catalog/services/editTime';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { encodeInstant } from '@/shared/utils/dates';
import { requireValue, RuleError } from '@/shared/utils/errors';

import {
  deletePurchase,
  findCorrection,
  findPurchase,
  getPurchase,
  listPurchases,
  type Purchase,
  type PurchaseDetails,
  type PurchaseLine,
  savePurchase,
} from '../repositories/purchaseRepository';
import type { LineValues } from './purchaseAmounts';
import { encodeDetails, encodeLine } from './purchasingEncoding';

export const MAX_LINE_COUNT = 200;

/** A line without an id is added to the draft. */
export type LineInput = LineValues & { id?: string; productId: string };

export interface DraftEdit {
  details?: Partial<PurchaseDetails>;
  savedLines?: LineInput[];
  removedLineIds?: string[];
}

/** The VAT mode defaults to that of the supplier's last purchase. */
export function createDraft(context: ServiceContext, actor: Actor, { details = {}, savedLines }: DraftEdit): Purchase {
  const [lastPurchase] = details.supplierId ? listPurchases(context.database, 1, details.supplierId) : [];
  const emptyDraft: Purchase = {
    id: context.platform.crypto.generateId(),
    status: 'draft',
    supplierId: null,
    invoiceNumber: '',
    vatMode: lastPurchase?.vatMode ?? 'none',
    originalReceivedAt: null,
    lastEditedAt: 0,
    receivedAt: null,
    reversedAt: null,
    lines: [],
  };
  return applyEdit(context, actor, emptyDraft, { details, savedLines });
}

export function editDraft(context: ServiceContext, actor: Actor, purchaseId: string, edit: DraftEdit): Purchase {
  return applyEdit(context, actor, getDraft(context.database, purchaseId), edit);
}

export function deleteDraft(context: ServiceContext, actor: Actor, purchaseId: string): void {
  const editedAt = getEditTime(context, getDraft(context.database, purchaseId).lastEditedAt);
  runTransaction(context.database, () => {
    deletePurchase(context.database, purchaseId);
    appendRecord(context, actor, 'purchase_deletion', { id: purchaseId, edited_at: encodeInstant(editedAt) });
  });
}

export function deleteDraftIfEmpty(context: ServiceContext, actor: Actor, purchaseId: string): void {
  const purchase = findPurchase(context.database, purchaseId);
  if (purchase?.lines.length === 0 && !purchase.invoiceNumber) deleteDraft(context, actor, purchaseId);
}

/** Copies a reversed purchase to a draft, once. The copy keeps the date, so later counts and its VAT period stay right. */
export function ensureCorrection(context: ServiceContext, actor: Actor, purchaseId: string): Purchase {
  const { supplierId, invoiceNumber, vatMode, receivedAt, lines } = getPurchase(context.database, purchaseId);
  const details = { supplierId, invoiceNumber, vatMode, originalReceivedAt: receivedAt };
  const existing = findCorrection(context.database, requireValue(receivedAt, `receivedAt of purchase ${purchaseId}`));
  return existing ?? createDraft(context, actor, { details, savedLines: lines });
}

export function getDraft(database: Database, purchaseId: string): Purchase {
  const purchase = findPurchase(database, purchaseId);
  if (purchase?.status === 'draft') return purchase;
  throw new RuleError(
    'purchasing.errors.notDraft',
    `Expected a draft, found id=${purchaseId} status=${purchase?.status}`
  );
}

export function checkLineCount(lineCount: number): void {
  if (lineCount <= MAX_LINE_COUNT) return;
  const message = `Expected at most ${MAX_LINE_COUNT} lines, found lineCount=${lineCount}`;
  throw new RuleError('purchasing.errors.tooManyLines', message, { limit: MAX_LINE_COUNT });
}

function applyEdit(context: ServiceContext, actor: Actor, previous: Purchase, edit: DraftEdit): Purchase {
  const { details, removedLineIds = [] } = edit;
  const savedLines = (edit.savedLines ?? []).map(input => buildLine(context, input));
  const linesById = new Map([...previous.lines, ...savedLines].map(line => [line.id, line]));
  removedLineIds.forEach(lineId => linesById.delete(lineId));
  // Merged edits of two devices can exceed the limit, and such a draft must still accept removals.
  if (linesById.size > previous.lines.length) checkLineCount(linesById.size);
  const lastEditedAt = getEditTime(context, previous.lastEditedAt);
  const draft = { ...previous, ...details, lastEditedAt, lines: [...linesById.values()] };
  runTransaction(context.database, () => {
    savePurchase(context.database, draft);
    appendRecord(context, actor, 'purchase_edit', {
      id: draft.id,
      edited_at: encodeInstant(lastEditedAt),
      details: details ? encodeDetails(draft) : null,
      saved_lines: savedLines.map(encodeLine),
      removed_line_ids: removedLineIds,
    });
  });
  return draft;
}

function buildLine({ platform }: ServiceContext, input: LineInput): PurchaseLine {
  const { id = platform.crypto.generateId(), productId, quantity, cartonCount, price } = input;
  return { id, productId, quantity, cartonCount, price, previousAverageCost: null, previousSellingPrice: null };
}

import { findMember } from '@/features/auth/repositories/memberRepository';
import { applyLocalMoves } from '@/features/inventory/services/stockMoves';
import { allocateInvoiceNumber, issueDocument } from '@/features/invoicing/services/issueDocument';
import { getUsableShift } from '@/features/shifts/services/shiftAccess';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendSignedRecord } from '@/shared/database/outbox';
import { hasRole } from '@/shared/session/roles';
import { RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { findSale, insertSale, type Payment } from '../repositories/saleRepository';
import { canVoidSale, getRefundableSale, type RefundableSale } from './refundableSale';
import { computeRefund, type RefundAmounts } from './refundAmounts';
import { encodeSale, encodeSaleLine } from './saleEncoding';
import { convertToInvoiceContent } from './saleInvoiceContent';

interface RefundDetails {
  /** Chosen by the caller, so that a repeated request changes nothing. */
  creditNoteId: string;
  saleId: string;
  reason: string;
  /** Null if the goods go back into stock. */
  wasteReason: Schemas['WasteReason'] | null;
}

/** Only a void can repeat the `original` payments. `quantities[i]` is returned of line `i`. */
export type RefundRequest = RefundDetails &
  (
    | { isVoid: true; method: Payment['method'] | 'original' }
    | { isVoid: false; method: Payment['method']; quantities: Thousandths[] }
  );

/** Voids a sale of this device or returns part of it, in one transaction and with no network. */
export function refundSale(context: ServiceContext, actor: Actor, request: RefundRequest): void {
  issueCreditNote(context, actor, getRefundableSale(context.database, request.saleId), request);
}

/** `original` must have been read in the same synchronous call, so that its returned quantities are current. */
export function issueCreditNote(
  context: ServiceContext,
  actor: Actor,
  original: RefundableSale,
  request: RefundRequest
): void {
  const { database, platform } = context;
  const { creditNoteId, isVoid, reason, wasteReason } = request;
  runTransaction(database, () => {
    if (findSale(database, creditNoteId)) return;
    checkApproval(database, actor);
    const amounts = computeRequestedRefund(original, request);
    const note = {
      id: creditNoteId,
      type: 'credit_note' as const,
      shiftId: getUsableShift(database, actor.actorId).id,
      cashierId: actor.actorId,
      invoiceNumber: allocateInvoiceNumber(database),
      issuedAt: platform.clock.getTime(),
      originalSaleId: original.id,
      originalInvoiceNumber: original.invoiceNumber,
      reason,
      isVoid,
      payments: buildRefundPayments(original, request.method, amounts.total),
      ...amounts,
    };
    const documentId = issueDocument(context, note.id, convertToInvoiceContent(note));
    const record = appendSignedRecord(context, actor, 'credit_note', documentId, {
      ...encodeSale(note),
      lines: note.lines.map(line => ({ ...encodeSaleLine(line), original_line_index: line.originalLineIndex })),
      original_sale_id: original.id,
      is_void: isVoid,
      reason,
      waste_reason: wasteReason,
    });
    insertSale(database, { ...note, sequenceNumber: record.sequenceNumber });
    if (wasteReason === null) {
      applyLocalMoves(
        context,
        record,
        note.lines.map(({ productId, quantity }) => ({ productId, quantity }))
      );
    }
  });
}

function checkApproval(database: Database, { actorId, approvedBy }: Actor): void {
  const approver = findMember(database, approvedBy ?? actorId);
  if (!approver || !hasRole(approver, 'manager')) {
    throw new RuleError('sales.errors.managerRequired', `actorId=${actorId} has no approval from a manager`);
  }
}

function computeRequestedRefund(original: RefundableSale, request: RefundRequest): RefundAmounts {
  if (request.isVoid && !canVoidSale(original)) {
    throw new RuleError('sales.errors.alreadyRefunded', `saleId=${original.id} already has a credit note`);
  }
  const amounts = computeRefund(
    original,
    request.isVoid ? original.lines.map(line => line.quantity) : request.quantities
  );
  if (amounts.lines.length === 0) throw new RuleError('sales.errors.nothingToReturn', 'Every returned quantity is 0');
  return amounts;
}

function buildRefundPayments(original: RefundableSale, method: RefundRequest['method'], total: Halalas): Payment[] {
  const parts = method === 'original' ? original.payments : [{ method, amount: total }];
  return parts.map(part => ({ method: part.method, amount: part.amount, tendered: null, cardReference: null }));
}

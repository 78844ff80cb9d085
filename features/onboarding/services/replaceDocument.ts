import { findProduct } from '@/features/catalog/repositories/productRepository';
import {
  getLatestDocument,
  listDocumentsWithTask,
  markDocumentReplaced,
} from '@/features/invoicing/repositories/documentRepository';
import type { InvoiceLine } from '@/features/invoicing/services/invoiceContent';
import { issueDocument } from '@/features/invoicing/services/issueDocument';
import { canSign } from '@/features/invoicing/services/signer';
import { findSale } from '@/features/sales/repositories/saleRepository';
import { buildInvoiceContent } from '@/features/sales/services/saleInvoiceContent';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendSignedRecord } from '@/shared/database/outbox';
import { requireValue } from '@/shared/utils/errors';
import { logger } from '@/shared/utils/logger';

/** Bounds the time for which signing blocks the screen. The sync cycle repeats until none is left. */
const MAX_REPLACEMENTS_PER_PULL = 10;

/**
 * Signs a sale's rejected document again at the end of the chain, with the current seller data and item names.
 * The number and amounts stay, and so does the issue time unless the server found it impossible.
 * It does nothing unless the latest document is rejected, so each rejection is replaced once.
 */
export function replaceDocument(context: ServiceContext, actor: Actor, saleId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    const rejected = getLatestDocument(database, saleId);
    if (rejected.zatcaState !== 'rejected') return;
    const documentId = issueDocument(context, saleId, {
      ...buildInvoiceContent(database, saleId),
      issuedAt: rejected.effectiveAt,
      lines: listRenamedLines(database, saleId),
    });
    markDocumentReplaced(database, rejected.id);
    appendSignedRecord(context, actor, 'replacement', documentId, {
      sale_id: saleId,
      rejected_document_id: rejected.id,
      invoice_number: rejected.invoiceNumber,
    });
  });
}

/** Answers the requests that managers made on other devices. Without a signing key they stay queued. */
export function signRequestedReplacements(context: ServiceContext): void {
  const { database, session } = context;
  const requested = listDocumentsWithTask(database, 'replace', MAX_REPLACEMENTS_PER_PULL);
  const actorId = (session.findLogin() ?? session.store.getState().logins[0])?.memberId;
  if (requested.length === 0 || !actorId || !canSign(context)) return;
  for (const { saleId } of requested) {
    try {
      replaceDocument(context, { actorId }, saleId);
    } catch (error) {
      // The request stays queued, and must not fail every later sync cycle.
      logger.error(`Cannot replace the document of saleId=${saleId}`, error);
    }
  }
}

function listRenamedLines(database: Database, saleId: string): InvoiceLine[] {
  return requireValue(findSale(database, saleId), `sale ${saleId}`).lines.map(line => {
    const { nameAr, nameEn } = findProduct(database, line.productId) ?? line;
    return { ...line, nameAr, nameEn };
  });
}

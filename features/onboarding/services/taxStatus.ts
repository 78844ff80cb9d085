import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { listPendingPayloads } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';

export function fetchTaxStatus({ api }: ServiceContext): Promise<Schemas['TaxStatus']> {
  return readData(api.GET('/zatca/status'));
}

export function fetchDocumentPage(
  { api }: ServiceContext,
  category: Schemas['DocumentCategory'],
  cursor?: number
): Promise<Schemas['TaxDocumentPage']> {
  return readData(api.GET('/zatca/documents', { params: { query: { category, cursor } } }));
}

export function fetchLatestDocument({ api }: ServiceContext, saleId: string): Promise<Schemas['TaxDocument']> {
  return readData(api.GET('/zatca/sales/{sale_id}/document', { params: { path: { sale_id: saleId } } }));
}

export async function fetchProductIds({ api }: ServiceContext, invoiceNumber: string): Promise<string[]> {
  const { lines } = await readData(api.POST('/sales/lookup', { body: { invoice_number: invoiceNumber } }));
  return [...new Set(lines.map(line => line.product_id))];
}

/** Asks the issuing device to sign a replacement at its next sync. */
export async function requestResubmission({ api, database }: ServiceContext, documentId: string): Promise<void> {
  checkCorrectionsSynced(database);
  const params = { path: { document_id: documentId } };
  await readData(api.POST('/zatca/documents/{document_id}/resubmission', { params }));
}

/** Returns the number of documents for which a replacement was requested. */
export async function requestAllResubmissions({ api, database, events }: ServiceContext): Promise<number> {
  checkCorrectionsSynced(database);
  const { requested_count } = await readData(api.POST('/zatca/resubmissions'));
  events.emit('syncRequested');
  return requested_count;
}

/** A request that overtook a product edit would be answered with the old item name. */
function checkCorrectionsSynced(database: Database): void {
  const editCount = listPendingPayloads(database, 'product').length;
  if (editCount > 0) throw new RuleError('onboarding.errors.editsUnsynced', `${editCount} product edits are unsynced`);
}

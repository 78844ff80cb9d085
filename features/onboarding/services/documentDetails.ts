import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { findLatestDocument } from '@/features/invoicing/repositories/documentRepository';
import { findSale } from '@/features/sales/repositories/saleRepository';
import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { encodeInstant } from '@/shared/utils/dates';
import { encodeMoney } from '@/shared/utils/money';

export type TaxDocument = Schemas['TaxDocument'];

export interface LocalDocumentDetails {
  taxDocument: TaxDocument;
  productIds: string[];
}

/** Describes a sale of this device as the server would, so that one screen serves both and this one works offline. */
export function findLocalDocumentDetails(database: Database, saleId: string): LocalDocumentDetails | undefined {
  const sale = findSale(database, saleId);
  const latest = findLatestDocument(database, saleId);
  if (!sale || !latest) return undefined;
  const device = getDevice(database);
  const taxDocument: TaxDocument = {
    document_id: latest.id,
    sale_id: saleId,
    invoice_number: latest.invoiceNumber,
    is_credit_note: sale.type === 'credit_note',
    total: encodeMoney(sale.total),
    issued_at: encodeInstant(latest.issuedAt),
    effective_at: encodeInstant(latest.effectiveAt),
    state: latest.zatcaState,
    messages: latest.messages,
    fault: latest.fault,
    is_resubmission_requested: latest.task === 'replace',
    awaited_invoice_number: latest.awaitedInvoiceNumber,
    branch_id: device.branchId,
    device_label: device.label,
    is_device_retired: device.retiredAt !== null,
  };
  return { taxDocument, productIds: [...new Set(sale.lines.map(line => line.productId))] };
}

export function getDocumentCategory({ state, messages }: TaxDocument): Schemas['DocumentCategory'] {
  return state === 'reported' && messages.length > 0 ? 'warnings' : state;
}

export function canResubmit(taxDocument: TaxDocument): boolean {
  return taxDocument.state === 'rejected' && !taxDocument.is_resubmission_requested && !taxDocument.is_device_retired;
}

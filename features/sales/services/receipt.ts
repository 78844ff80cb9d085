import { getLatestDocument, type IssuedDocument } from '@/features/invoicing/repositories/documentRepository';
import type { Database } from '@/shared/database/database';
import { getRecordStatus, type OutboxStatus } from '@/shared/database/outbox';
import { sumBy } from '@/shared/utils/decimal';
import type { Halalas } from '@/shared/utils/money';

import { getSale, type Sale } from '../repositories/saleRepository';

/** How far a sale has got from the device to the tax authority. */
export type DeliveryState = 'local' | 'failed' | IssuedDocument['zatcaState'];

export interface Receipt {
  sale: Sale;
  document: IssuedDocument;
  change: Halalas;
  deliveryState: DeliveryState;
}

export function getReceipt(database: Database, saleId: string): Receipt {
  const sale = getSale(database, saleId);
  const document = getLatestDocument(database, saleId);
  return {
    sale,
    document,
    change: sumBy(sale.payments, ({ amount, tendered }) => (tendered ?? amount) - amount),
    deliveryState: getDeliveryState(getRecordStatus(database, sale.sequenceNumber), document.zatcaState),
  };
}

export function getDeliveryState(
  recordStatus: OutboxStatus | null,
  zatcaState: IssuedDocument['zatcaState']
): DeliveryState {
  if (recordStatus === 'pending') return 'local';
  return recordStatus === 'failed' ? 'failed' : zatcaState;
}

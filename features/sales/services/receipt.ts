import { getLatestDocument, type IssuedDocument } from '@/features/invoicing/repositories/documentRepository';
import type { Database } from '@/shared/database/database';
import { getRecordStatus } from '@/shared/database/outbox';
import { sumBy } from '@/shared/utils/decimal';
import { requireValue } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';

import { findSale, type Sale } from '../repositories/saleRepository';

/** How far a sale has got from the device to the tax authority. */
export type DeliveryState = 'local' | 'failed' | IssuedDocument['zatcaState'];

export interface Receipt {
  sale: Sale;
  document: IssuedDocument;
  change: Halalas;
  deliveryState: DeliveryState;
}

export function getReceipt(database: Database, saleId: string): Receipt {
  const sale = requireValue(findSale(database, saleId), `sale ${saleId}`);
  const document = getLatestDocument(database, saleId);
  const statesByRecordStatus = { pending: 'local', failed: 'failed', acknowledged: document.zatcaState } as const;
  return {
    sale,
    document,
    change: sumBy(sale.payments, ({ amount, tendered }) => (tendered ?? amount) - amount),
    deliveryState: statesByRecordStatus[getRecordStatus(database, sale.sequenceNumber)],
  };
}

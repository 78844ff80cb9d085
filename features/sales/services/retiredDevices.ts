/** What a manager does online on behalf of a retired device. */
import { getUsableShift } from '@/features/shifts/services/shiftAccess';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import type { Actor } from '@/shared/database/outbox';
import { encodeInstant } from '@/shared/utils/dates';
import { RuleError } from '@/shared/utils/errors';
import { decodeMoney, encodeMoney, type Halalas } from '@/shared/utils/money';
import { decodeQuantity } from '@/shared/utils/quantity';

import type { CashCount } from './closeShift';
import type { ReceiptReference } from './receiptReference';
import { addLocalReturns, type RefundableSale } from './refundableSale';
import { issueCreditNote, type RefundRequest } from './refundSale';
import { decodeSaleLine } from './saleEncoding';

export async function fetchOrphanedSale(
  { api, database }: ServiceContext,
  reference: ReceiptReference
): Promise<RefundableSale> {
  const body =
    reference.type === 'number'
      ? { invoice_number: reference.invoiceNumber }
      : { invoice_hash: reference.invoiceHash, issued_at: encodeInstant(reference.issuedAt) };
  return decodeOrphanedSale(database, await readData(api.POST('/sales/lookup', { body })));
}

/** The claim makes this the only device that can refund the sale, so its unsynced credit notes cannot be repeated. */
export async function refundOrphanedSale(context: ServiceContext, actor: Actor, request: RefundRequest): Promise<void> {
  const { api, database } = context;
  // A device that cannot refund must not take the claim.
  getUsableShift(database, actor.actorId);
  const sale = await readData(
    api.POST('/sales/{sale_id}/refund-claim', { params: { path: { sale_id: request.saleId } } })
  );
  issueCreditNote(context, actor, decodeOrphanedSale(database, sale), request);
}

export function fetchOrphanedShifts({ api }: ServiceContext): Promise<Schemas['OrphanedShiftResponse'][]> {
  return readData(api.GET('/shifts/orphaned'));
}

export async function closeOrphanedShift(
  { api }: ServiceContext,
  shiftId: string,
  countedCash: Halalas
): Promise<CashCount> {
  const shift = await readData(
    api.POST('/shifts/{shift_id}/close', {
      params: { path: { shift_id: shiftId } },
      body: { counted_cash: encodeMoney(countedCash) },
    })
  );
  return { countedCash: decodeMoney(shift.counted_cash), expectedCash: decodeMoney(shift.expected_cash) };
}

function decodeOrphanedSale(database: Database, sale: Schemas['RefundableSaleResponse']): RefundableSale {
  const device = sale.refunding_device_label;
  if (device !== null) {
    throw new RuleError('sales.errors.otherDeviceRefunds', `saleId=${sale.id} is assigned to another device`, {
      device,
    });
  }
  return addLocalReturns(database, {
    id: sale.id,
    invoiceNumber: sale.invoice_number,
    discount: decodeMoney(sale.discount),
    lines: sale.lines.map(line => ({
      ...decodeSaleLine(line),
      returnedQuantity: decodeQuantity(line.returned_quantity),
    })),
    payments: sale.payments.map(({ method, amount }) => ({ method, amount: decodeMoney(amount) })),
  });
}

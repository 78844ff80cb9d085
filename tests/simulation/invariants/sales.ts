import type { Sale } from '@/features/sales/repositories/saleRepository';
import { encodeMoney } from '@/shared/utils/money';
import { encodeQuantity } from '@/shared/utils/quantity';

import type { Row } from '../SimulationServer';
import { expectRows, type Invariant } from './compareRows';

function expectReceiptRows(statement: string, listRows: (sale: Sale) => Row[]): Invariant {
  return expectRows(statement, ({ devices }) => devices.flatMap(device => device.receipts).flatMap(listRows));
}

export const SALE_INVARIANTS: Record<string, Invariant> = {
  'each receipt is on the server exactly once': expectReceiptRows(
    'SELECT invoice_number, id, type, shift_id, total, vat FROM sales',
    sale => [[sale.invoiceNumber, sale.id, sale.type, sale.shiftId, encodeMoney(sale.total), encodeMoney(sale.vat)]]
  ),
  'sale lines equal those of the receipts': expectReceiptRows(
    'SELECT sale_id, product_id, quantity, total FROM sale_lines',
    sale => sale.lines.map(line => [sale.id, line.productId, encodeQuantity(line.quantity), encodeMoney(line.total)])
  ),
  'payments equal those of the receipts': expectReceiptRows('SELECT sale_id, method, amount FROM payments', sale =>
    sale.payments.map(payment => [sale.id, payment.method, encodeMoney(payment.amount)])
  ),
  'payments equal totals': expectRows(`
    SELECT invoice_number, total, sum(amount) FROM sales LEFT JOIN payments ON sale_id = id
    GROUP BY id HAVING sum(amount) IS DISTINCT FROM total`),
  'each receipt has exactly one reported document': expectReceiptRows(
    "SELECT invoice_number, sale_id, total FROM documents JOIN submissions ON document_id = id WHERE state = 'reported'",
    sale => [[sale.invoiceNumber, sale.id, encodeMoney(sale.total)]]
  ),
  'the reported documents are those that ZATCA accepted': expectRows(
    "SELECT id, invoice_hash FROM documents JOIN submissions ON document_id = id WHERE state = 'reported'",
    ({ server }) => server.listAcceptedDocuments()
  ),
  'every other document is rejected and replaced': expectRows(`
    SELECT invoice_number, state, is_replaced, fault, awaited_invoice_number, messages::text
    FROM documents JOIN submissions ON document_id = id
    WHERE (state, is_replaced) NOT IN (('reported', false), ('rejected', true))`),
  'hash chains have no gaps': expectRows(`
    SELECT invoice_number, icv, expected_icv FROM (
      SELECT invoice_number, icv, previous_hash, row_number() OVER chain AS expected_icv,
        lag(invoice_hash) OVER chain AS expected_hash
      FROM documents WINDOW chain AS (PARTITION BY csid_id ORDER BY icv)
    ) AS links WHERE icv <> expected_icv OR previous_hash <> expected_hash`),
  'invoice numbers have no gaps': expectRows(`
    SELECT device_id, count(*), max(invoice_number) FROM sales GROUP BY device_id
    HAVING count(*) <> max(split_part(invoice_number, '-', 2)::int) OR count(*) <> count(DISTINCT invoice_number)`),
  'no record is flagged as inconsistent': expectRows(`
    SELECT code, subject FROM record_flags
    WHERE code IN ('chain_gap', 'totals_mismatch', 'excess_refund', 'permission_denied', 'closed_shift')`),
};

import { applyLocalMoves } from '@/features/inventory/services/stockMoves';
import { allocateInvoiceNumber, issueDocument } from '@/features/invoicing/services/issueDocument';
import { getUsableShift } from '@/features/shifts/services/shiftAccess';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { appendSignedRecord } from '@/shared/database/outbox';
import { sumBy } from '@/shared/utils/decimal';
import { requireValue, RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';

import { deleteCart, findCart } from '../repositories/cartRepository';
import { findSale, insertSale, type Payment } from '../repositories/saleRepository';
import { computeCartTotals, computeLineTotal } from './cartTotals';
import { authorizeDiscounts } from './discountApproval';
import { encodeSale } from './saleEncoding';
import { convertToInvoiceContent } from './saleInvoiceContent';

export interface SaleRequest {
  cartId: string;
  cashierId: string;
  payments: Payment[];
}

/**
 * Turns a cart into a signed sale in one transaction, with no network.
 * The sale takes the id of the cart, so a repeated call changes nothing.
 */
export function completeSale(context: ServiceContext, { cartId, cashierId, payments }: SaleRequest): void {
  const { database, platform } = context;
  runTransaction(database, () => {
    if (findSale(database, cartId)) return;
    const cart = requireValue(findCart(database, cartId), `cart ${cartId}`);
    const totals = computeCartTotals(cart);
    checkPayments(payments, totals.total);
    const actor = authorizeDiscounts(database, cart, cashierId);
    const sale = {
      id: cart.id,
      type: 'invoice' as const,
      shiftId: getUsableShift(database, cashierId).id,
      cashierId,
      invoiceNumber: allocateInvoiceNumber(database),
      issuedAt: platform.clock.getTime(),
      lines: cart.lines.map(line => ({ ...line, total: computeLineTotal(line) })),
      discount: cart.discount,
      payments,
      ...totals,
    };
    const documentId = issueDocument(context, sale.id, convertToInvoiceContent(sale));
    const record = appendSignedRecord(context, actor, 'sale', documentId, encodeSale(sale));
    insertSale(database, { ...sale, sequenceNumber: record.sequenceNumber });
    applyLocalMoves(
      context,
      record,
      sale.lines.map(line => ({ productId: line.productId, quantity: -line.quantity }))
    );
    deleteCart(database, cart.id);
  });
}

function checkPayments(payments: Payment[], total: Halalas): void {
  const paid = sumBy(payments, payment => payment.amount);
  const isEachCovered = payments.every(({ amount, tendered }) => amount >= 0 && (tendered ?? amount) >= amount);
  if (paid !== total || !isEachCovered) {
    throw new RuleError(
      'sales.errors.paymentMismatch',
      `payments=${JSON.stringify(payments)} do not settle total=${total}`
    );
  }
}

import { computeInvoiceTotals, type InvoiceTotals } from '@/features/invoicing/services/invoiceAmounts';
import type { CartLine } from '@/shared/database/schema/carts';
import { sumBy } from '@/shared/utils/decimal';
import { type Halalas, HALALAS_PER_RIYAL, multiplyPrice } from '@/shared/utils/money';

import type { Cart } from '../repositories/cartRepository';

export function computeLineTotal(line: Pick<CartLine, 'unitPrice' | 'quantity' | 'discount'>): Halalas {
  return multiplyPrice(line.unitPrice, line.quantity) - line.discount;
}

export function computeCartTotals({ lines, discount }: Pick<Cart, 'lines' | 'discount'>): InvoiceTotals {
  return computeInvoiceTotals(
    lines.map(line => ({ total: computeLineTotal(line) })),
    discount
  );
}

/** The total before any discount. */
export function computeGrossTotal(lines: readonly CartLine[]): Halalas {
  return sumBy(lines, line => multiplyPrice(line.unitPrice, line.quantity));
}

/** The total after line discounts and before the cart discount. */
export function sumLineTotals(lines: readonly CartLine[]): Halalas {
  return sumBy(lines, computeLineTotal);
}

/** The discount that a member entered on a line or a cart. */
export function getEnteredDiscount({ discount, roundingDiscount }: Cart | CartLine): Halalas {
  return discount - roundingDiscount;
}

/** The discount that rounds `total` down to the riyal. A total under one riyal is not rounded to zero. */
export function computeRoundDown(total: Halalas): Halalas {
  return total < HALALAS_PER_RIYAL ? 0 : total % HALALAS_PER_RIYAL;
}

import { computeInvoiceTotals, type InvoiceTotals } from '@/features/invoicing/services/invoiceAmounts';
import type { CartLine } from '@/shared/database/schema/carts';
import { type Halalas, multiplyPrice } from '@/shared/utils/money';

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

import { computeInvoiceTotals, type InvoiceTotals } from '@/features/invoicing/services/invoiceAmounts';
import { multiplyByRatio, sumBy } from '@/shared/utils/decimal';
import { RuleError } from '@/shared/utils/errors';
import type { Halalas } from '@/shared/utils/money';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import type { NewSaleLine } from '../repositories/saleRepository';

export type RefundableLine = NewSaleLine & { returnedQuantity: Thousandths };

export interface RefundLine extends NewSaleLine {
  originalLineIndex: number;
  /** What the customer gets back: `total` minus the line's share of the cart discount. */
  refundAmount: Halalas;
}

export interface RefundAmounts extends InvoiceTotals {
  lines: RefundLine[];
  discount: Halalas;
}

export function getReturnableQuantity(line: RefundableLine): Thousandths {
  return Math.max(0, line.quantity - line.returnedQuantity);
}

/** Computes the credit note for returning `quantities[i]` of line `i`. */
export function computeRefund(
  sale: { lines: RefundableLine[]; discount: Halalas },
  quantities: readonly Thousandths[]
): RefundAmounts {
  const paidAmounts = allocateAmount(
    computeInvoiceTotals(sale.lines, sale.discount).total,
    sale.lines.map(line => line.total)
  );
  const lines = sale.lines.flatMap((line, index) => {
    const quantity = quantities[index] ?? 0;
    if (quantity === 0) return [];
    checkReturnQuantity(line, quantity);
    return { ...prorateLine(line, quantity, paidAmounts[index] ?? 0), originalLineIndex: index };
  });
  const discount = sumBy(lines, line => line.total - line.refundAmount);
  return { lines, discount, ...computeInvoiceTotals(lines, discount) };
}

/** Splits `amount` in proportion to `weights`. Running totals are rounded, so the parts add up. */
export function allocateAmount(amount: Halalas, weights: readonly Halalas[]): Halalas[] {
  const totalWeight = sumBy(weights, weight => weight);
  let precedingWeight = 0;
  return weights.map(weight => {
    const part = totalWeight === 0 ? 0 : prorateAmount(amount, precedingWeight, weight, totalWeight);
    precedingWeight += weight;
    return part;
  });
}

/** The share of `amount` for `preceding + part` of `whole`, minus the share for `preceding`. */
function prorateAmount(amount: Halalas, preceding: number, part: number, whole: number): Halalas {
  return multiplyByRatio(amount, preceding + part, whole) - multiplyByRatio(amount, preceding, whole);
}

function prorateLine({ returnedQuantity, ...line }: RefundableLine, quantity: Thousandths, paidAmount: Halalas) {
  const computeShare = (amount: Halalas) => prorateAmount(amount, returnedQuantity, quantity, line.quantity);
  const refundAmount = computeShare(paidAmount);
  // Prorating `line.total` itself could round to less than refundAmount, which implies a negative discount.
  const total = refundAmount + computeShare(line.total - paidAmount);
  return { ...line, quantity, discount: computeShare(line.discount), total, refundAmount };
}

function checkReturnQuantity(line: RefundableLine, quantity: Thousandths): void {
  const step = line.sellMode === 'unit' ? QUANTITY_SCALE : 1;
  const limit = getReturnableQuantity(line);
  if (quantity < 0 || quantity > limit || quantity % step !== 0) {
    throw new RuleError(
      'sales.errors.invalidReturnQuantity',
      `quantity=${quantity} is not a multiple of ${step} from 0 to ${limit}`
    );
  }
}

import { sumBy } from '@/shared/utils/decimal';
import { computeVat, type Halalas, subtractVat } from '@/shared/utils/money';

export interface InvoiceTotals {
  subtotal: Halalas;
  vat: Halalas;
  total: Halalas;
}

export function computeInvoiceTotals(lines: readonly { total: Halalas }[], cartDiscount: Halalas): InvoiceTotals {
  const total = sumBy(lines, line => line.total) - cartDiscount;
  return { subtotal: subtractVat(total), vat: computeVat(total), total };
}

/**
 * Splits the VAT of the sum of `lines` among them by the largest remainder method.
 * Rounding each line alone would give net amounts that do not add up to the document's.
 */
export function allocateLineVat<Line extends { total: Halalas }>(lines: readonly Line[]): (Line & { vat: Halalas })[] {
  // 15/115 = 3/23.
  const allocated = lines.map(line => ({ ...line, vat: Math.floor((3 * line.total) / 23) }));
  const shortfall = computeVat(sumBy(lines, line => line.total)) - sumBy(allocated, line => line.vat);
  const byRemainder = allocated
    .map((line, index) => ({ line, index, remainder: (3 * line.total) % 23 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index);
  for (const { line } of byRemainder.slice(0, shortfall)) line.vat += 1;
  return allocated;
}

/** The line costs and totals of a purchase. The server has the same rule, tested from the same vectors. */
import { multiplyByRatio } from '@/shared/utils/decimal';
import { type Halalas, multiplyPrice, subtractVat } from '@/shared/utils/money';
import { QUANTITY_SCALE } from '@/shared/utils/quantity';

import type { PurchaseLine, VatMode } from '../repositories/purchaseRepository';

export type LineValues = Pick<PurchaseLine, 'quantity' | 'cartonCount' | 'price'>;

export const VAT_PERCENT = 15;

interface PurchaseAmounts<Line> {
  /** Each cost is for the whole quantity, without recoverable VAT. */
  costedLines: (Line & { cost: Halalas })[];
  netTotal: Halalas;
  vat: Halalas;
  total: Halalas;
}

/** The line's amount as on the supplier's invoice. */
export function computeQuotedAmount({ quantity, cartonCount, price }: LineValues): Halalas {
  return cartonCount === null ? multiplyPrice(price ?? 0, quantity) : cartonCount * (price ?? 0);
}

/** The cost per kg or unit, without recoverable VAT. */
export function computeUnitCost(line: LineValues, vatMode: VatMode): Halalas {
  if (line.quantity === 0) return 0;
  return multiplyByRatio(computeNetAmount(computeQuotedAmount(line), vatMode), QUANTITY_SCALE, line.quantity);
}

/** VAT is subtracted from the running total, so that the line costs sum to netTotal. */
export function computePurchaseAmounts<Line extends LineValues>(purchase: {
  vatMode: VatMode;
  lines: Line[];
}): PurchaseAmounts<Line> {
  let quotedTotal = 0;
  let netTotal = 0;
  const costedLines = purchase.lines.map(line => {
    quotedTotal += computeQuotedAmount(line);
    const cost = computeNetAmount(quotedTotal, purchase.vatMode) - netTotal;
    netTotal += cost;
    return { ...line, cost };
  });
  const vat = purchase.vatMode === 'exclusive' ? multiplyByRatio(netTotal, VAT_PERCENT, 100) : quotedTotal - netTotal;
  return { costedLines, netTotal, vat, total: netTotal + vat };
}

function computeNetAmount(quotedAmount: Halalas, vatMode: VatMode): Halalas {
  return vatMode === 'inclusive' ? subtractVat(quotedAmount) : quotedAmount;
}

import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity } from '@/shared/utils/quantity';
import vectors from '@/tests/vectors/purchaseAmounts.json';

import type { VatMode } from '../repositories/purchaseRepository';
import { computePurchaseAmounts, computeUnitCost } from './purchaseAmounts';

test.each(vectors)('$name', ({ vatMode, lines, costs, netTotal, vat }) => {
  const amounts = computePurchaseAmounts({
    vatMode: vatMode as VatMode,
    lines: lines.map(({ quantity, cartonCount, price }) => ({
      cartonCount,
      quantity: decodeQuantity(quantity),
      price: price === null ? null : decodeMoney(price),
    })),
  });
  expect(amounts.costedLines.map(line => encodeMoney(line.cost))).toEqual(costs);
  expect([amounts.netTotal, amounts.vat].map(encodeMoney)).toEqual([netTotal, vat]);
});

test('cartons without a net weight have no unit cost', () => {
  expect(computeUnitCost({ cartonCount: 10, price: 18_00, quantity: 0 }, 'none')).toBe(0);
});

import * as fc from 'fast-check';

import { multiplyByRatio, sumBy } from '@/shared/utils/decimal';
import { decodeMoney, encodeMoney, multiplyPrice } from '@/shared/utils/money';
import vectors from '@/tests/vectors/allocation.json';

import { allocateAmount, computeRefund, getReturnableQuantity, type RefundableLine } from './refundAmounts';

test.each(vectors.allocations)('$amount split by $weights is $parts', ({ amount, weights, parts }) => {
  expect(allocateAmount(decodeMoney(amount), weights.map(decodeMoney)).map(encodeMoney)).toEqual(parts);
});

const percent = fc.integer({ min: 0, max: 100 });
const lineInput = fc.tuple(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 0, max: 200_00 }), percent);

function buildLine([quantity, unitPrice, discountPercent]: [number, number, number]): RefundableLine {
  const gross = multiplyPrice(unitPrice, quantity);
  const discount = multiplyByRatio(gross, discountPercent, 100);
  const product = { productId: 'tomatoes', nameAr: 'طماطم', nameEn: '', sellMode: 'weight' as const };
  return { ...product, quantity, unitPrice, discount, total: gross - discount, returnedQuantity: 0 };
}

test('any sequence of returns never exceeds what was paid, and finally equals it', async () => {
  const property = fc.asyncProperty(
    fc.array(lineInput, { minLength: 1, maxLength: 6 }),
    percent,
    fc.array(fc.array(percent)),
    (inputs, discountPercent, returns) => {
      const lines = inputs.map(buildLine);
      const linesTotal = sumBy(lines, line => line.total);
      const discount = multiplyByRatio(linesTotal, discountPercent, 100);
      let balance = linesTotal - discount;
      for (const percents of [...returns, lines.map(() => 100)]) {
        const quantities = lines.map((line, index) =>
          multiplyByRatio(getReturnableQuantity(line), percents[index] ?? 0, 100)
        );
        const refund = computeRefund({ lines, discount }, quantities);
        lines.forEach((line, index) => (line.returnedQuantity += quantities[index]!));
        balance -= refund.total;
        expect(Math.min(balance, refund.total, refund.discount)).toBeGreaterThanOrEqual(0);
      }
      expect(balance).toBe(0);
    }
  );
  await fc.assert(property, { numRuns: 1000 });
});

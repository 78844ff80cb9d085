import * as fc from 'fast-check';

import { multiplyPrice } from '@/shared/utils/money';

import { convertAmountToWeight } from './cartLines';

test('10.00 at 35.00 per kg is 0.286 kg with a discount of 0.01', () => {
  expect(convertAmountToWeight(35_00, 10_00)).toEqual({ quantity: 286, roundingDiscount: 1 });
});

test('the weight is the smallest that reaches the amount, and the line totals the amount', async () => {
  const halalas = fc.integer({ min: 1, max: 999_999_99 });
  await fc.assert(
    fc.asyncProperty(halalas, halalas, (unitPrice, amount) => {
      const { quantity, roundingDiscount } = convertAmountToWeight(unitPrice, amount);
      expect(roundingDiscount).toBeGreaterThanOrEqual(0);
      expect(multiplyPrice(unitPrice, quantity) - roundingDiscount).toBe(amount);
      expect(multiplyPrice(unitPrice, quantity - 1)).toBeLessThan(amount);
    })
  );
});

test('a product with no price cannot be sold by amount', () => {
  expect(() => convertAmountToWeight(0, 10_00)).toThrow('unitPrice=0');
});

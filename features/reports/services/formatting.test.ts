import { createTranslator } from '@/shared/locales/i18n';

import { describeComparison } from './formatting';

function compareFridays(previous_sales: string, current_sales: string): string | undefined {
  const period = { basis: 'week', start_date: '2027-01-01', end_date: '2027-01-01' } as const;
  const text = describeComparison(createTranslator('en').t, { ...period, previous_sales, current_sales });
  return text?.replace(/\p{Cf}/gu, '');
}

test.each([
  ['112.40', '+12% on last Friday'],
  ['75.00', '−25% on last Friday'],
])('sales of %s against 100.00 read "%s"', (currentSales, expected) => {
  expect(compareFridays('100.00', currentSales)).toBe(expected);
});

test('there is no comparison with a period without sales', () => {
  expect(compareFridays('0.00', '50.00')).toBeUndefined();
});

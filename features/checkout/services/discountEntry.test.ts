import { parseDiscount } from './discountEntry';

test.each([
  ['10', 'percent', 1_07],
  ['2.5', 'percent', 27],
  ['2.5', 'amount', 2_50],
  ['', 'amount', 0],
] as const)('%j as %s of 10.65 is %i halalas', (text, mode, expectedDiscount) => {
  expect(parseDiscount(text, mode, 10_65)).toBe(expectedDiscount);
});

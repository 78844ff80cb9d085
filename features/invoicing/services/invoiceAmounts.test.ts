import { allocateLineVat, computeInvoiceTotals } from './invoiceAmounts';

const buildLines = (totals: number[]) => totals.map(total => ({ total }));

test.each([
  { totals: [10_63], expected: [1_39] },
  { totals: [1_00, 50, 50, 50], expected: [13, 7, 7, 6] },
  { totals: [1400_00], expected: [182_61] },
  { totals: [58_00, 288_00], expected: [7_57, 37_56] },
  { totals: [10_95, 65_75], expected: [1_43, 8_57] },
  { totals: [10_63, 3_91, 7_50], expected: [1_38, 51, 98] },
])('line totals $totals carry VAT of $expected', ({ totals, expected }) => {
  expect(allocateLineVat(buildLines(totals)).map(line => line.vat)).toEqual(expected);
});

test('VAT is computed after the cart discount', () => {
  expect(computeInvoiceTotals(buildLines([10_63, 3_91, 7_50]), 2_00)).toEqual({
    subtotal: 17_43,
    vat: 2_61,
    total: 20_04,
  });
});

import { computeSettlement, suggestCashAmounts } from './settlement';

const settleTotal = (tendered: number, cardAmount: number, cardReference = '') =>
  computeSettlement(50_00, { tendered, cardAmount, cardReference });

test('20.00 in cash and 30.00 by card settle 50.00', () => {
  expect(settleTotal(20_00, 30_00).payments).toEqual([
    { method: 'cash', amount: 20_00, tendered: 20_00, cardReference: null },
    { method: 'card', amount: 30_00, tendered: null, cardReference: null },
  ]);
});

test('20.00 in cash and 20.00 by card leave 10.00 and no payments', () => {
  expect(settleTotal(20_00, 20_00)).toEqual({ remaining: 10_00, change: 0 });
});

test('change is the cash above what the card leaves due', () => {
  expect(settleTotal(100_00, 30_00)).toMatchObject({ change: 80_00, payments: [{ amount: 20_00 }, { amount: 30_00 }] });
});

test('a card amount above the total is refused instead of returned as change', () => {
  expect(settleTotal(0, 60_00)).toEqual({ remaining: 0, change: 0, errorKey: 'checkout.errors.cardTooLarge' });
});

test('cash beside a card that covers the total is refused', () => {
  expect(settleTotal(10_00, 50_00)).toEqual({ remaining: 0, change: 0, errorKey: 'checkout.errors.cashNotNeeded' });
});

test('a card reference is trimmed and has ASCII digits', () => {
  expect(settleTotal(0, 50_00, ' A٤٢ ').payments).toMatchObject([{ method: 'card', cardReference: 'A42' }]);
});

test.each([
  [29_47, [30_00, 50_00, 100_00, 500_00]],
  [10_63, [15_00, 20_00, 50_00, 100_00]],
  [50_00, [100_00, 500_00]],
  [500_00, []],
])('a total of %i halalas suggests %j', (total, expectedAmounts) => {
  expect(suggestCashAmounts(total)).toEqual(expectedAmounts);
});

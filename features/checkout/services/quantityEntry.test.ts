import { isImplausibleWeight, parseNetQuantity, reinterpretAsGrams } from './quantityEntry';

test.each(['1.250', '1,250', '1٫250', '١٫٢٥٠'])('%s is 1.250 kg', text => {
  expect(parseNetQuantity(text, 0).quantity).toBe(1250);
});

test('a weight below the tare gives no quantity', () => {
  expect(parseNetQuantity('0.040', 50).quantity).toBe(0);
});

test('a weight is implausible from 25 kg', () => {
  expect([24_999, 25_000].map(isImplausibleWeight)).toEqual([false, true]);
});

test('only a whole number is reinterpreted as grams', () => {
  expect(['125', '125.5'].map(reinterpretAsGrams)).toEqual([125, undefined]);
});

import vectors from '@/tests/vectors/amounts.json';

import { computeVat, decodeMoney, encodeMoney, formatMoney, multiplyPrice, parseMoney } from './money';
import { decodeQuantity } from './quantity';

test.each(vectors.lineTotals)('$quantity at $price is $expected', ({ quantity, price, expected }) => {
  expect(encodeMoney(multiplyPrice(decodeMoney(price), decodeQuantity(quantity)))).toBe(expected);
});

test.each(vectors.vat)('$total contains VAT of $expected', ({ total, expected }) => {
  expect(encodeMoney(computeVat(decodeMoney(total)))).toBe(expected);
});

test.each(['', '.', 'abc', '-1', '1.005', '1,000', '1.2.3', '1e3', '100000000'])('"%s" is not an amount', text => {
  expect(parseMoney(text)).toBeNull();
});

test('a displayed amount has thousands separators', () => {
  expect(formatMoney(4812_40)).toBe('4,812.40');
});

test('a negative amount starts with a left-to-right minus sign', () => {
  expect(formatMoney(-5_00)).toBe('\u200e−5.00');
});

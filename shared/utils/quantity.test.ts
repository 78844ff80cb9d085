import { formatQuantity, parseQuantity } from './quantity';

test.each(['1.250', '1,250', '1٫250', '١٫٢٥٠', '۱.۲۵', ' 1.25 '])('"%s" is 1.250 kg', text => {
  expect(parseQuantity(text)).toBe(1250);
});

test('a weight is shown with three decimals', () => {
  expect(formatQuantity(2000, 'weight')).toBe('2.000');
});

test('units are shown without decimals', () => {
  expect(formatQuantity(10_000, 'unit')).toBe('10');
});

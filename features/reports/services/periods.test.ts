import { getVatPeriod, resolvePeriod } from './periods';

test.each([
  ['today', '2027-01-03'],
  ['week', '2026-12-28'],
  ['month', '2027-01-01'],
] as const)('the %s preset runs from %s to today', (preset, startDate) => {
  expect(resolvePeriod(preset, '2027-01-03')).toEqual({ startDate, endDate: '2027-01-03' });
});

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-04-01', '2027-04-01', '2027-06-30'],
  ['quarter', '2026-12-31', '2026-10-01', '2026-12-31'],
] as const)('the VAT %s of %s is %s to %s', (type, date, startDate, endDate) => {
  expect(getVatPeriod(type, date)).toEqual({ startDate, endDate });
});

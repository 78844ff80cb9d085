import { DAY_MS, HOUR_MS } from '@/shared/utils/dates';

import { findTaxAlert } from './taxAlerts';

const HEALTHY_STATE = { oldestPending: undefined, rejectedCount: 0, certificateExpiresAt: 31 * DAY_MS };

test.each([
  [{ oldestPending: { effectiveAt: 1 - 20 * HOUR_MS, fault: 'zatca_unavailable' } }, undefined],
  [{ oldestPending: { effectiveAt: -20 * HOUR_MS, fault: null }, rejectedCount: 1 }, 'overdue'],
  [{ oldestPending: { effectiveAt: 0, fault: 'invalid_credentials' } }, 'credentials'],
  [{ rejectedCount: 1, certificateExpiresAt: DAY_MS }, 'rejected'],
  [{ certificateExpiresAt: 30 * DAY_MS }, 'certificateExpiring'],
  [{ certificateExpiresAt: 0 }, 'certificateExpired'],
] as const)('at time 0, %j raises %s', (change, expected) => {
  expect(findTaxAlert({ ...HEALTHY_STATE, ...change }, 0)).toBe(expected);
});

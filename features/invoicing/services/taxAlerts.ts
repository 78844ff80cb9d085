import { DAY_MS, HOUR_MS, type Instant } from '@/shared/utils/dates';

import type { PendingDocument } from '../repositories/documentRepository';

/** Four hours before ZATCA's reporting deadline. */
const OVERDUE_AGE_MS = 20 * HOUR_MS;
const EXPIRY_WARNING_PERIOD_MS = 30 * DAY_MS;

export type CertificateAlert = 'certificateExpired' | 'certificateExpiring';
export type TaxAlert = CertificateAlert | 'credentials' | 'overdue' | 'rejected';

interface DeviceTaxState {
  oldestPending: PendingDocument | undefined;
  rejectedCount: number;
  certificateExpiresAt: Instant | null;
}

export function isOverdue(pendingSince: Instant, now: Instant): boolean {
  return now - pendingSince >= OVERDUE_AGE_MS;
}

export function findCertificateAlert(expiresAt: Instant | null, now: Instant): CertificateAlert | undefined {
  if (expiresAt === null || expiresAt - now > EXPIRY_WARNING_PERIOD_MS) return undefined;
  return expiresAt <= now ? 'certificateExpired' : 'certificateExpiring';
}

/** Returns only the most urgent alert, because banners take room from the product grid. */
export function findTaxAlert(state: DeviceTaxState, now: Instant): TaxAlert | undefined {
  const { oldestPending, rejectedCount, certificateExpiresAt } = state;
  const certificateAlert = findCertificateAlert(certificateExpiresAt, now);
  if (oldestPending && isOverdue(oldestPending.effectiveAt, now)) return 'overdue';
  if (certificateAlert === 'certificateExpired') return certificateAlert;
  if (oldestPending?.fault === 'invalid_credentials') return 'credentials';
  return rejectedCount > 0 ? 'rejected' : certificateAlert;
}

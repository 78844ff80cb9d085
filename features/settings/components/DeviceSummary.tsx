import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Schemas } from '@/shared/api/types';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useServices } from '@/shared/context/useServices';
import { estimateServerTime } from '@/shared/database/syncState';
import type { ColorName } from '@/shared/theme/tokens';
import { DAY_MS, decodeOptionalInstant, formatDate, formatDateTime, type Instant } from '@/shared/utils/dates';

const EXPIRY_WARNING_MS = 30 * DAY_MS;
const STATUS_COLORS = {
  pending: 'warning',
  failed: 'error',
  onboarded: 'primary',
  expiring: 'warning',
  expired: 'error',
} satisfies Record<string, ColorName>;

export function DeviceSummary({ device }: { device: Schemas['DeviceResponse'] }): ReactNode {
  const { t } = useTranslation();
  const now = estimateServerTime(useServices());
  const branch = useAllBranches().find(({ id }) => id === device.branch_id);
  const syncedAt = decodeOptionalInstant(device.last_synced_at);
  const expiresAt = decodeOptionalInstant(device.certificate_expires_at);
  const retiredAt = decodeOptionalInstant(device.retired_at);
  const status = getExpiryStatus(expiresAt, now) ?? device.egs_status;
  return (
    <>
      {branch && <SummaryRow label={t('stores.device.branch')} value={branch.name} />}
      <SummaryRow label={t('settings.devices.invoicePrefix')} value={device.invoice_prefix} />
      <SummaryRow
        label={t('settings.devices.lastSync')}
        value={syncedAt === null ? t('settings.devices.neverSynced') : formatDateTime(syncedAt)}
      />
      {retiredAt === null ? (
        <>
          <SummaryRow
            label={t('settings.devices.taxStatus')}
            value={t(`settings.devices.statuses.${status}`)}
            valueColor={STATUS_COLORS[status]}
          />
          {expiresAt !== null && <SummaryRow label={t('settings.devices.expiry')} value={formatDate(expiresAt)} />}
        </>
      ) : (
        <SummaryRow label={t('settings.devices.retiredAt')} value={formatDateTime(retiredAt)} />
      )}
    </>
  );
}

function getExpiryStatus(expiresAt: Instant | null, now: Instant): 'expiring' | 'expired' | undefined {
  if (expiresAt === null || expiresAt - now > EXPIRY_WARNING_MS) return undefined;
  return expiresAt > now ? 'expiring' : 'expired';
}

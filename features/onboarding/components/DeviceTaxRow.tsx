import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { useServerTime } from '@/features/invoicing/hooks/useServerTime';
import { findCertificateAlert, isOverdue } from '@/features/invoicing/services/taxAlerts';
import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Schemas } from '@/shared/api/types';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { spacing } from '@/shared/theme/tokens';
import { decodeOptionalInstant, formatDateTime, type Instant } from '@/shared/utils/dates';
import { forceLeftToRight } from '@/shared/utils/text';

import type { NoticeContent } from './documentNotices';

type DeviceTaxStatus = Schemas['DeviceTaxStatus'];

export function DeviceTaxRow({ device }: { device: DeviceTaxStatus }): ReactNode {
  const { t } = useTranslation();
  const isThisDevice = useDevice().id === device.id;
  const branch = useActiveBranches().find(({ id }) => id === device.branch_id);
  const problems = listProblems(t, device, useServerTime());
  const details = [
    isThisDevice ? t('onboarding.status.thisDevice') : branch?.name,
    device.pending_count > 0 && t('onboarding.status.pendingCount', { amount: device.pending_count }),
  ];
  return (
    <View>
      <ListRow
        icon="cellphone"
        title={device.label}
        description={details.filter(Boolean).join('\n')}
        trailing={<DeviceBadge device={device} hasProblems={problems.length > 0} />}
      />
      {problems.map(problem => (
        <View key={problem.text} style={styles.problem}>
          <Notice {...problem} />
        </View>
      ))}
    </View>
  );
}

function DeviceBadge({ device, hasProblems }: { device: DeviceTaxStatus; hasProblems: boolean }): ReactNode {
  const { t } = useTranslation();
  if (device.retired_at) return <StatusBadge tone="neutral" label={t('onboarding.status.retired')} />;
  if (device.egs_status !== 'onboarded')
    return <StatusBadge tone="neutral" label={t('onboarding.status.notConnected')} />;
  if (hasProblems) return <StatusBadge tone="warning" label={t('onboarding.status.needsAttention')} />;
  return <StatusBadge tone="success" label={t('onboarding.status.connected')} />;
}

function listProblems(t: TFunction, device: DeviceTaxStatus, now: Instant): NoticeContent[] {
  const problems = device.faults.map((fault): NoticeContent => ({
    tone: fault === 'zatca_unavailable' ? 'warning' : 'error',
    text: t(`onboarding.faults.${fault}`),
  }));
  const pendingSince = decodeOptionalInstant(device.oldest_pending_at ?? null);
  if (pendingSince !== null && isOverdue(pendingSince, now)) {
    problems.push({ tone: 'warning', text: t('onboarding.status.overdue', { time: formatDateTime(pendingSince) }) });
  }
  const certificateAlert = findCertificateAlert(decodeOptionalInstant(device.certificate_expires_at), now);
  if (certificateAlert && !device.retired_at) {
    const tone = certificateAlert === 'certificateExpired' ? 'error' : 'warning';
    problems.push({ tone, text: t(`onboarding.status.${certificateAlert}`) });
  }
  if (device.gap_count > 0) {
    const invoiceNumber = forceLeftToRight(device.last_gap_invoice_number ?? '');
    problems.push({ tone: 'error', text: t('onboarding.status.gaps', { count: device.gap_count, invoiceNumber }) });
  }
  return problems;
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

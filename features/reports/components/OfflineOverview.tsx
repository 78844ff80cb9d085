import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { useDeviceSalesToday } from '../hooks/useDeviceSalesToday';
import { useMemberBranches } from '../hooks/useMemberBranches';
import { formatDateRange, joinDetails } from '../services/formatting';
import type { CachedOverview } from '../services/loadOverview';
import { OverviewCards } from './OverviewCards';

export function OfflineOverview({ cached }: { cached: CachedOverview | undefined }): ReactNode {
  const { t } = useTranslation();
  const { netSales, invoiceCount } = useDeviceSalesToday();
  return (
    <>
      <Card title={t('reports.offline.deviceSales')}>
        <SummaryRow
          label={t('reports.invoiceCount', { count: invoiceCount })}
          value={t('common.amount', { amount: formatMoney(netSales) })}
        />
      </Card>
      {cached ? (
        <CachedReport cached={cached} />
      ) : (
        <EmptyState
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.needsConnection')}
          message={t('reports.offline.noReport')}
        />
      )}
    </>
  );
}

function CachedReport({ cached: { report, branchId } }: { cached: CachedOverview }): ReactNode {
  const { t } = useTranslation();
  const branch = useMemberBranches().find(({ id }) => id === branchId);
  const time = formatDateTime(decodeInstant(report.generated_at));
  return (
    <>
      <Notice tone="warning" icon="cloud-off-outline" text={t('reports.offline.lastReport', { time })} />
      <AppText color="textSecondary" align="center">
        {joinDetails(t, formatDateRange(t, report.start_date, report.end_date), branch?.name ?? null)}
      </AppText>
      <OverviewCards report={report} />
    </>
  );
}

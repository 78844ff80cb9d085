import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useMember } from '@/features/auth/hooks/useMember';
import { QueryStatus } from '@/shared/components/QueryView';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { OfflineOverview } from '../components/OfflineOverview';
import { OverviewCards } from '../components/OverviewCards';
import { PeriodFilter } from '../components/PeriodFilter';
import { ReportNotices } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { ReportLinks } from '../components/ReportLinks';
import { useReport } from '../hooks/useReport';
import { buildOverviewTable } from '../services/csvTables';
import { loadOverview } from '../services/loadOverview';
import type { ReportFilter } from '../services/reportApi';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReportFilter>({ period: 'today', branchId: undefined });
  const query = useReport('overview', loadOverview, { member: useMember(), filter });
  const result = query.data;
  const isOffline = result?.isOffline === true;
  return (
    <ReportFrame
      title={t('common.tabs.reports')}
      report={isOffline ? result.cached?.report : result?.report}
      buildTable={report => buildOverviewTable(t, report)}
      branchId={isOffline ? result.cached?.branchId : filter.branchId}
      onBranchChange={isOffline ? undefined : branchId => setFilter({ ...filter, branchId })}
    >
      {!isOffline && <PeriodFilter period={filter.period} onChange={period => setFilter({ ...filter, period })} />}
      <ScrollView contentContainerStyle={[layout.contentColumn, styles.content, isOffline && styles.offlineContent]}>
        {result === undefined && <QueryStatus query={query} />}
        {isOffline && <OfflineOverview cached={result.cached} />}
        {result?.isOffline === false && (
          <>
            <ReportNotices report={result.report} refreshError={query.error} />
            <OverviewCards report={result.report} />
            <ReportLinks filter={filter} negativeStockCount={result.report.negative_stock_count} />
          </>
        )}
      </ScrollView>
    </ReportFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
  offlineContent: { paddingTop: spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import type { ScreenProps } from '@/shared/navigation/routes';

import { PeriodFilter } from '../components/PeriodFilter';
import { ReportContent } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { ShiftDayCard } from '../components/ShiftDayCard';
import { useShiftsReport } from '../hooks/useReport';
import { buildShiftsTable } from '../services/csvTables';
import { fetchAllShiftDays } from '../services/reportApi';

export function ShiftsReportScreen({ route }: ScreenProps<'ShiftsReport'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const [branchId, setBranchId] = useState(route.params.branchId);
  const query = useShiftsReport({ period, branchId });
  const emptyState = (
    <EmptyState
      icon="account-clock-outline"
      title={t('reports.shifts.emptyTitle')}
      message={t('reports.shifts.emptyMessage')}
    />
  );
  const nextPageButton = (
    <AppButton
      variant="tonal"
      label={t('reports.shifts.earlierDays')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
  return (
    <ReportFrame
      title={t('reports.shifts.title')}
      report={query.data}
      buildTable={async (report, context) =>
        buildShiftsTable(t, { ...report, days: await fetchAllShiftDays(context, { period, branchId }) })
      }
      branchId={branchId}
      onBranchChange={setBranchId}
    >
      <PeriodFilter period={period} onChange={setPeriod} />
      <ReportContent query={query}>
        {({ days }) => (
          <FlashList
            data={days}
            keyExtractor={day => day.business_date}
            ListEmptyComponent={emptyState}
            ListFooterComponent={query.hasNextPage ? nextPageButton : null}
            renderItem={({ item }) => <ShiftDayCard day={item} />}
          />
        )}
      </ReportContent>
    </ReportFrame>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { Notice } from '@/shared/components/Notice';
import { QueryView } from '@/shared/components/QueryView';
import { describeError } from '@/shared/locales/describeError';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';

import { StaleDevicesNotice } from './StaleDevicesNotice';

type ReportHeader = Pick<Schemas['OverviewReport'], 'generated_at' | 'stale_devices'>;

interface ReportContentProps<Report> {
  query: UseQueryResult<Report>;
  /** Set when no filter bar separates the content from the title bar. */
  hasTopPadding?: boolean;
  children: (report: Report) => ReactNode;
}

/** Renders a report under its notices, or its loading, offline or error state. */
export function ReportContent<Report extends ReportHeader>({
  query,
  hasTopPadding = false,
  children,
}: ReportContentProps<Report>): ReactNode {
  return (
    <QueryView query={query}>
      {report => (
        <View style={[layout.fill, styles.content, hasTopPadding && styles.topPadding]}>
          <ReportNotices report={report} refreshError={query.error} />
          {children(report)}
        </View>
      )}
    </QueryView>
  );
}

/** The reasons why `report` may be out of date. */
export function ReportNotices({
  report,
  refreshError,
}: {
  report: ReportHeader;
  refreshError: Error | null;
}): ReactNode {
  const { t } = useTranslation();
  const time = formatDateTime(decodeInstant(report.generated_at));
  return (
    <>
      {refreshError && (
        <Notice tone="warning" text={`${describeError(t, refreshError)} ${t('reports.updatedAt', { time })}`} />
      )}
      <StaleDevicesNotice devices={report.stale_devices} />
    </>
  );
}

export function ScrollingCards({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.cards}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, gap: spacing.sm },
  topPadding: { paddingTop: spacing.sm },
  cards: { flexGrow: 1, paddingBottom: spacing.md, gap: spacing.sm },
});

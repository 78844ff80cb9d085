import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useAction } from '@/shared/hooks/useAction';

import { buildCsvFile, type CsvTable } from '../services/csvFile';

interface ReportFrameProps<Report> {
  title: string;
  /** Export is disabled while it is undefined. */
  report: Report | undefined;
  buildTable: (report: Report, context: ServiceContext) => CsvTable | Promise<CsvTable>;
  branchFilter?: ReactNode;
  children: ReactNode;
}

/** The frame of every report: its title, branch filter and CSV export. */
export function ReportFrame<Report>({
  title,
  report,
  buildTable,
  branchFilter,
  children,
}: ReportFrameProps<Report>): ReactNode {
  const { t } = useTranslation();
  const exportReport = useAction(async (context, data: Report) =>
    context.platform.sharing.shareFile(buildCsvFile(await buildTable(data, context)))
  );
  const actions = (
    <>
      {branchFilter}
      <IconAction
        icon="tray-arrow-up"
        label={t('reports.export')}
        disabled={!report || exportReport.isPending}
        onPress={() => report && exportReport.run(report)}
      />
    </>
  );
  return (
    <Screen title={title} actions={actions} isScrollable={false}>
      {children}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useAction } from '@/shared/hooks/useAction';

import { useMemberBranches } from '../hooks/useMemberBranches';
import { buildCsvFile, type CsvTable } from '../services/csvFile';
import { BranchFilter } from './BranchFilter';

interface ReportFrameProps<Report> {
  title: string;
  /** Export is disabled while it is undefined. */
  report: Report | undefined;
  buildTable: (report: Report, context: ServiceContext) => CsvTable | Promise<CsvTable>;
  branchId?: string;
  /** The branch filter is hidden without it. */
  onBranchChange?: (branchId: string | undefined) => void;
  children: ReactNode;
}

/** The frame of every report: its title, branch filter and CSV export. */
export function ReportFrame<Report>({
  title,
  report,
  buildTable,
  branchId,
  onBranchChange,
  children,
}: ReportFrameProps<Report>): ReactNode {
  const { t } = useTranslation();
  const branch = useMemberBranches().find(({ id }) => id === branchId);
  const exportReport = useAction(async (context, data: Report) =>
    context.platform.sharing.shareFile(buildCsvFile(await buildTable(data, context), branch?.name))
  );
  const actions = (
    <>
      {onBranchChange && <BranchFilter branchId={branchId} onChange={onBranchChange} />}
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

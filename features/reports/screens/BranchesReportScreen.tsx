import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import type { ScreenProps } from '@/shared/navigation/routes';
import { decodeMoney, formatMoney } from '@/shared/utils/money';

import { PeriodFilter } from '../components/PeriodFilter';
import { BarRow } from '../components/ProportionBar';
import { ReportContent, ScrollingCards } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { useReport } from '../hooks/useReport';
import { buildBranchesTable } from '../services/csvTables';
import { fetchBranchesReport } from '../services/reportApi';

const METRICS = [
  { field: 'net_sales', color: 'primary' },
  { field: 'profit', color: 'primary' },
  { field: 'invoice_count', color: 'primaryMuted' },
  { field: 'waste_cost', color: 'error' },
  { field: 'cash', color: 'primary' },
  { field: 'card', color: 'card' },
  { field: 'discounts', color: 'warning' },
] as const;

export function BranchesReportScreen({ route }: ScreenProps<'BranchesReport'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const query = useReport('branches', fetchBranchesReport, period);
  return (
    <ReportFrame
      title={t('reports.branches.title')}
      report={query.data}
      buildTable={report => buildBranchesTable(t, report)}
    >
      <PeriodFilter period={period} onChange={setPeriod} />
      <ReportContent query={query}>
        {({ branches }) => (
          <ScrollingCards>
            {METRICS.map(metric => (
              <MetricCard key={metric.field} metric={metric} branches={branches} />
            ))}
          </ScrollingCards>
        )}
      </ReportContent>
    </ReportFrame>
  );
}

interface MetricCardProps {
  metric: (typeof METRICS)[number];
  branches: Schemas['BranchTotals'][];
}

function MetricCard({ metric: { field, color }, branches }: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const rows = branches.map(({ id, name, sales, profit }) => {
    if (field === 'invoice_count') return { id, label: name, value: sales[field], valueText: String(sales[field]) };
    const value = decodeMoney({ ...sales, ...profit }[field]);
    return { id, label: name, value, valueText: formatMoney(value) };
  });
  const maxValue = Math.max(...rows.map(row => row.value));
  return (
    <Card title={t(`reports.fields.${field}`)}>
      {rows.map(({ id, ...row }) => (
        <BarRow key={id} {...row} maxValue={maxValue} color={color} />
      ))}
    </Card>
  );
}

import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import type { ScreenProps } from '@/shared/navigation/routes';
import { spacing } from '@/shared/theme/tokens';
import { decodeMoney } from '@/shared/utils/money';

import { FigureTiles } from '../components/FigureTiles';
import { PeriodFilter } from '../components/PeriodFilter';
import { ProductRow } from '../components/ProductRow';
import { BarRow } from '../components/ProportionBar';
import { ReportContent } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { useReport } from '../hooks/useReport';
import { buildWasteTable } from '../services/csvTables';
import { formatAmount, formatPercentage, formatProductQuantity } from '../services/formatting';
import { fetchWasteReport } from '../services/reportApi';

export function WasteReportScreen({ route }: ScreenProps<'WasteReport'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const [branchId, setBranchId] = useState(route.params.branchId);
  const query = useReport('waste', fetchWasteReport, { period, branchId });
  return (
    <ReportFrame
      title={t('reports.waste.title')}
      report={query.data}
      buildTable={report => buildWasteTable(t, report)}
      branchId={branchId}
      onBranchChange={setBranchId}
    >
      <PeriodFilter period={period} onChange={setPeriod} />
      <ReportContent query={query}>{report => <WasteList report={report} />}</ReportContent>
    </ReportFrame>
  );
}

function WasteList({ report }: { report: Schemas['WasteReport'] }): ReactNode {
  const { t } = useTranslation();
  const { cost, purchase_cost, reasons, products } = report;
  if (products.length === 0)
    return <EmptyState icon="leaf" title={t('reports.waste.emptyTitle')} message={t('reports.waste.emptyMessage')} />;
  const header = (
    <View style={styles.header}>
      <FigureTiles
        figures={[
          { label: t('reports.fields.waste_cost'), value: formatAmount(cost), color: 'error' },
          { label: t('reports.fields.purchase_cost'), value: formatAmount(purchase_cost) },
          { label: t('reports.waste.share'), value: formatPercentage(cost, purchase_cost) ?? '–' },
        ]}
      />
      <Card title={t('reports.waste.byReason')}>
        {reasons.map(entry => (
          <BarRow
            key={entry.reason}
            label={t(`inventory.waste.reasons.${entry.reason}`)}
            valueText={formatAmount(entry.cost)}
            value={decodeMoney(entry.cost)}
            maxValue={decodeMoney(cost)}
            color="error"
          />
        ))}
      </Card>
    </View>
  );
  return (
    <FlashList
      data={products}
      keyExtractor={row => row.product.id}
      ListHeaderComponent={header}
      renderItem={({ item }) => <ProductWasteRow row={item} />}
    />
  );
}

function ProductWasteRow({ row }: { row: Schemas['ProductWaste'] }): ReactNode {
  const { t } = useTranslation();
  const share = formatPercentage(row.cost, row.purchase_cost);
  const reasons = row.reasons.map(
    ({ reason, quantity }) =>
      `${t(`inventory.waste.reasons.${reason}`)} ${formatProductQuantity(t, row.product, quantity)}`
  );
  const lines = share === null ? reasons : [...reasons, t('reports.waste.shareOfPurchases', { share })];
  return <ProductRow product={row.product} description={lines.join('\n')} value={formatAmount(row.cost)} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});

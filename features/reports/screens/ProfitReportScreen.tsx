import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { PeriodFilter } from '../components/PeriodFilter';
import { ProductRow } from '../components/ProductRow';
import { ProfitRows } from '../components/ProfitRows';
import { ReportContent } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { useReport } from '../hooks/useReport';
import { buildProfitTable } from '../services/csvTables';
import {
  formatAmount,
  formatPercentage,
  formatProductQuantity,
  getAmountColor,
  getProductName,
  joinDetails,
} from '../services/formatting';
import { fetchProfitReport } from '../services/reportApi';

type ProductProfit = Schemas['ProductProfit'];

export function ProfitReportScreen({ route }: ScreenProps<'ProfitReport'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const [branchId, setBranchId] = useState(route.params.branchId);
  const query = useReport('profit', fetchProfitReport, { period, branchId });
  return (
    <ReportFrame
      title={t('reports.profit.title')}
      report={query.data}
      buildTable={report => buildProfitTable(t, report)}
      branchId={branchId}
      onBranchChange={setBranchId}
    >
      <PeriodFilter period={period} onChange={setPeriod} />
      <ReportContent query={query}>{report => <ProfitList report={report} />}</ReportContent>
    </ReportFrame>
  );
}

function ProfitList({ report: { totals, products } }: { report: Schemas['ProfitReport'] }): ReactNode {
  const { t } = useTranslation();
  const [isAscending, setIsAscending] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRow = products.find(row => row.product.id === selectedId);
  if (products.length === 0)
    return <EmptyState icon="trending-up" title={t('reports.empty.title')} message={t('reports.empty.message')} />;
  const header = (
    <>
      <Card>
        <ProfitRows totals={totals} />
      </Card>
      <View style={[layout.wrappingRow, styles.sortOptions]}>
        <Chip
          label={t('reports.profit.highestFirst')}
          isSelected={!isAscending}
          onPress={() => setIsAscending(false)}
        />
        <Chip label={t('reports.profit.lowestFirst')} isSelected={isAscending} onPress={() => setIsAscending(true)} />
      </View>
    </>
  );
  return (
    <>
      <FlashList
        data={isAscending ? [...products].reverse() : products}
        keyExtractor={row => row.product.id}
        // The default would scroll to keep the first row in view when the order is reversed.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item }) => <ProductProfitRow row={item} onPress={() => setSelectedId(item.product.id)} />}
      />
      {selectedRow && <ProductProfitSheet row={selectedRow} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}

function ProductProfitRow({ row, onPress }: { row: ProductProfit; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const margin = formatPercentage(row.profit, row.revenue);
  return (
    <ProductRow
      product={row.product}
      description={joinDetails(
        t,
        formatProductQuantity(t, row.product, row.quantity),
        margin && t('reports.profit.margin', { margin }),
        row.has_negative_stock && t('reports.fields.has_negative_stock')
      )}
      descriptionColor={row.has_negative_stock ? 'error' : undefined}
      value={formatAmount(row.profit)}
      valueColor={getAmountColor(row.profit)}
      trailing={null}
      onPress={onPress}
    />
  );
}

function ProductProfitSheet({ row, onClose }: { row: ProductProfit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {getProductName(t, language, row.product)}
      </AppText>
      <SummaryRow
        label={t('reports.profit.quantitySold')}
        value={formatProductQuantity(t, row.product, row.quantity)}
      />
      <ProfitRows totals={row} />
      {row.has_negative_stock && <Notice tone="warning" text={t('reports.negativeStock.explanation')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sortOptions: { paddingVertical: spacing.sm },
});

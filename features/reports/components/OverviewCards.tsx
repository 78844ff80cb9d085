import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { layout } from '@/shared/theme/layout';
import { decodeMoney } from '@/shared/utils/money';

import { describeComparison, formatAmount, getAmountColor } from '../services/formatting';
import { FigureTiles } from './FigureTiles';
import { TopItemRow } from './ProductRow';
import { ProportionBar } from './ProportionBar';
import { SalesChart } from './SalesChart';

type OverviewProps = Record<'report', Schemas['OverviewReport']>;
type SalesProps = Record<'sales', Schemas['SalesTotals']>;

export function OverviewCards({ report }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const { sales, profit, top_items } = report;
  const tiles = (
    <FigureTiles
      figures={[
        { label: t('reports.fields.invoice_count'), value: String(sales.invoice_count) },
        { label: t('reports.fields.profit'), value: formatAmount(profit.profit), color: getAmountColor(profit.profit) },
        {
          label: t('reports.fields.waste_cost'),
          value: formatAmount(profit.waste_cost),
          color: decodeMoney(profit.waste_cost) > 0 ? 'error' : 'text',
        },
      ]}
    />
  );
  if (sales.invoice_count + sales.return_count + sales.void_count === 0) {
    return (
      <>
        <Card isList>
          <EmptyState icon="chart-bar" title={t('reports.empty.title')} message={t('reports.empty.message')} />
        </Card>
        {tiles}
      </>
    );
  }
  return (
    <>
      <SalesCard report={report} />
      {tiles}
      <PaymentsCard sales={sales} />
      {top_items.length > 0 && (
        <Card title={t('reports.topItems')}>
          {top_items.map(item => (
            <TopItemRow key={item.product.id} item={item} />
          ))}
        </Card>
      )}
      <Card>
        <DeductionRows sales={sales} />
      </Card>
    </>
  );
}

export function DeductionRows({ sales }: SalesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SummaryRow label={t('reports.fields.discounts')} value={formatAmount(sales.discounts)} />
      <SummaryRow
        label={`${t('reports.fields.returns')} (${sales.return_count})`}
        value={formatAmount(sales.returns)}
      />
      <SummaryRow label={`${t('reports.fields.voids')} (${sales.void_count})`} value={formatAmount(sales.voids)} />
    </>
  );
}

function SalesCard({ report: { sales, comparison, chart } }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const label = t('reports.fields.net_sales');
  const amount = formatAmount(sales.net_sales);
  const comparisonText = describeComparison(t, comparison);
  const isDecrease = decodeMoney(comparison.current_sales) < decodeMoney(comparison.previous_sales);
  return (
    <Card>
      <View>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={[layout.wrappingRow, styles.spread]}>
          <AppText aria-label={`${label}: ${amount}`} variant="headline">
            {t('common.amount', { amount })}
          </AppText>
          {comparisonText !== null && <AppText color={isDecrease ? 'error' : 'primary'}>{comparisonText}</AppText>}
        </View>
      </View>
      <SalesChart key={chart.interval} chart={chart} />
    </Card>
  );
}

function PaymentsCard({ sales }: SalesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={[layout.wrappingRow, styles.spread]}>
        {(['cash', 'card'] as const).map(method => {
          const label = t(`common.paymentMethods.${method}`);
          const amount = formatAmount(sales[method]);
          return (
            <View key={method} accessible aria-label={`${label}: ${amount}`} style={layout.row}>
              <AppText>{label}</AppText>
              <AppText variant="bodyStrong">{amount}</AppText>
            </View>
          );
        })}
      </View>
      <ProportionBar
        segments={[
          { value: decodeMoney(sales.cash), color: 'primary' },
          { value: decodeMoney(sales.card), color: 'card' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 0 },
});

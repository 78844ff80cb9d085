import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { Schemas } from '@/shared/api/types';
import { SummaryRow } from '@/shared/components/SummaryRow';

import { formatAmount, formatNegatedAmount, getAmountColor } from '../services/formatting';

/** The terms of the profit, signed so that they add up to it. */
export function ProfitRows({ totals }: { totals: Schemas['ProfitTotals'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SummaryRow label={t('reports.fields.revenue')} value={formatAmount(totals.revenue)} />
      <SummaryRow label={t('reports.fields.cost_of_goods')} value={formatNegatedAmount(totals.cost_of_goods)} />
      <SummaryRow label={t('reports.fields.waste_cost')} value={formatNegatedAmount(totals.waste_cost)} />
      <SummaryRow label={t('reports.fields.count_variance')} value={formatAmount(totals.count_variance)} />
      <Divider />
      <SummaryRow
        isTotal
        label={t('reports.fields.profit')}
        value={formatAmount(totals.profit)}
        valueColor={getAmountColor(totals.profit)}
      />
    </>
  );
}

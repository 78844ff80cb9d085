import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ProductRow } from '../components/ProductRow';
import { ReportContent } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { useReport } from '../hooks/useReport';
import { buildNegativeStockTable } from '../services/csvTables';
import { formatProductQuantity } from '../services/formatting';
import { fetchNegativeStockReport } from '../services/reportApi';

export function NegativeStockReportScreen({ route }: ScreenProps<'NegativeStockReport'>): ReactNode {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const query = useReport('negativeStock', fetchNegativeStockReport, branchId);
  return (
    <ReportFrame
      title={t('reports.negativeStock.title')}
      report={query.data}
      buildTable={report => buildNegativeStockTable(t, report)}
      branchId={branchId}
    >
      <ReportContent hasTopPadding query={query}>
        {({ levels }) => <LevelList levels={levels} />}
      </ReportContent>
    </ReportFrame>
  );
}

function LevelList({ levels }: { levels: Schemas['NegativeStockLevel'][] }): ReactNode {
  const { t } = useTranslation();
  if (levels.length === 0) return <EmptyState icon="check" title={t('reports.negativeStock.empty')} />;
  return (
    <>
      <Notice tone="info" text={t('reports.negativeStock.explanation')} />
      <FlashList
        data={levels}
        keyExtractor={level => `${level.branch_id}/${level.product.id}`}
        renderItem={({ item }) => (
          <ProductRow
            product={item.product}
            description={item.branch_name}
            value={formatProductQuantity(t, item.product, item.quantity)}
            valueColor="error"
          />
        )}
      />
    </>
  );
}

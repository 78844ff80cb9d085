import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { formatQuantity } from '@/shared/utils/quantity';

import { sumVarianceCosts, type VarianceLine } from '../services/countVariance';
import { FigurePair } from './FigurePair';
import { ListHeader } from './ListHeader';
import { formatCostChange, formatStockChange, getVarianceColor } from './stockFormatting';

/** The totals and lines of a count. `note` appears under the totals. */
export function VarianceList({ lines, note }: { lines: VarianceLine[]; note?: string }): ReactNode {
  const { t } = useTranslation();
  const { shortage, surplus, net } = sumVarianceCosts(lines);
  return (
    <FlashList
      data={lines}
      keyExtractor={line => line.productId}
      renderItem={({ item }) => <VarianceRow {...item} />}
      ListHeaderComponent={
        <ListHeader heading={t('common.itemCount', { count: lines.length })}>
          <Card>
            <SummaryRow label={t('inventory.count.shortage')} value={formatCostChange(t, shortage)} />
            <SummaryRow label={t('inventory.count.surplus')} value={formatCostChange(t, surplus)} />
            <SummaryRow
              isTotal
              label={t('inventory.count.variance')}
              value={formatCostChange(t, net)}
              valueColor={getVarianceColor(net)}
            />
            {note ? (
              <AppText variant="caption" color="textSecondary">
                {note}
              </AppText>
            ) : null}
          </Card>
        </ListHeader>
      }
    />
  );
}

function VarianceRow({ productId, countedQuantity, variance, varianceCost }: VarianceLine): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(productId);
  const sellMode = product?.sellMode ?? 'weight';
  return (
    <ListRow
      leading={product && <ProductImage product={product} />}
      title={product ? getPrimaryName(product, language) : t('inventory.unknownProduct')}
      description={t('inventory.count.comparison', {
        counted: formatQuantity(countedQuantity, sellMode),
        expected: formatQuantity(countedQuantity - variance, sellMode),
      })}
      trailing={
        <FigurePair
          quantityText={formatStockChange(t, variance, sellMode)}
          costText={formatCostChange(t, varianceCost)}
          color={getVarianceColor(variance)}
        />
      }
    />
  );
}

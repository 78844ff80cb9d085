import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { purchases } from '@/shared/database/schema/purchasing';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { getPrimaryName } from '@/shared/locales/names';
import { formatDate } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { usePurchaseProduct } from '../hooks/usePurchaseProduct';
import { listLastLines, type ReceivedLine } from '../repositories/receivedLineRepository';
import { computeUnitCost } from '../services/purchaseAmounts';

export function LastCostList({ supplierId }: { supplierId: string }): ReactNode {
  const { t } = useTranslation();
  const lines = useLiveQuery([purchases], listLastLines, supplierId);
  return (
    <FlashList
      data={lines}
      keyExtractor={line => line.productId}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon="tag-outline"
          title={t('purchasing.suppliers.noCosts')}
          message={t('purchasing.suppliers.noCostsHint')}
        />
      }
      renderItem={({ item }) => <LastCostRow line={item} />}
    />
  );
}

function LastCostRow({ line }: { line: ReceivedLine }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = usePurchaseProduct(line.productId);
  const date = forceLeftToRight(formatDate(line.receivedAt));
  return (
    <ListRow
      leading={<ProductImage product={product} />}
      title={getPrimaryName(product, language)}
      description={
        line.cartonCount === null
          ? date
          : t('purchasing.suppliers.cartonCost', { price: formatMoney(line.price ?? 0), date })
      }
      value={`${formatMoney(computeUnitCost(line, line.vatMode))} / ${t(`common.units.${product.sellMode}`)}`}
    />
  );
}

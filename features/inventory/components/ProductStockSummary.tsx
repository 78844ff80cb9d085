import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import { useStockLevel } from '../hooks/useStockLevels';
import { buildStockItem } from '../services/stockItems';
import { ReorderLevelSheet } from './ReorderLevelSheet';
import { formatCost, formatStock, WARNING_TONES } from './stockFormatting';

export function ProductStockSummary({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const [isEditingReorderLevel, setIsEditingReorderLevel] = useState(false);
  const { level, warning, value } = buildStockItem(product, useStockLevel(product.id));
  const stockText = formatStock(t, level.quantity, product.sellMode);
  const reorderLevel = formatStock(t, product.reorderLevel, product.sellMode);
  return (
    <View style={layout.stack}>
      <Card>
        <View accessible aria-label={`${t('inventory.onHand')}: ${stockText}`} style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="caption" color="textSecondary">
              {t('inventory.onHand')}
            </AppText>
            <AppText variant="headline">{stockText}</AppText>
          </View>
          <ProductImage product={product} size={sizes.largeTouchTarget} />
        </View>
        {warning && (
          <Notice tone={WARNING_TONES[warning]} text={t(`inventory.warnings.${warning}`, { reorderLevel })} />
        )}
        <SummaryRow
          label={t('inventory.averageCost')}
          value={level.averageCost > 0 ? formatCost(t, level.averageCost) : t('inventory.noCost')}
        />
        <SummaryRow label={t('inventory.stockValue')} value={formatCost(t, value)} />
      </Card>
      <Card isList>
        <ListRow
          icon="bell-outline"
          title={t('inventory.reorderLevel')}
          value={reorderLevel}
          onPress={() => setIsEditingReorderLevel(true)}
        />
      </Card>
      {isEditingReorderLevel && <ReorderLevelSheet product={product} onClose={() => setIsEditingReorderLevel(false)} />}
    </View>
  );
}

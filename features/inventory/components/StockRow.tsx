import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { useStackNavigation } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';

import type { StockItem } from '../services/stockItems';
import { formatStock, WARNING_TONES } from './stockFormatting';

export function StockRow({ item: { product, level, warning } }: { item: StockItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const color = warning ? WARNING_TONES[warning] : undefined;
  const reorderLevel = formatStock(t, product.reorderLevel, product.sellMode);
  const costText =
    level.averageCost > 0 ? t('inventory.cost', { cost: formatMoney(level.averageCost) }) : t('inventory.noCost');
  return (
    <ListRow
      leading={<ProductImage product={product} />}
      title={getPrimaryName(product, language)}
      description={warning ? t(`inventory.warnings.${warning}`, { reorderLevel }) : costText}
      descriptionColor={color}
      value={formatStock(t, level.quantity, product.sellMode)}
      valueColor={color}
      trailing={color && <Icon name={color === 'error' ? 'alert-circle' : 'alert'} color={color} />}
      onPress={() => navigation.navigate('ProductStock', { productId: product.id })}
    />
  );
}

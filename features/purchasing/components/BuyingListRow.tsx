import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { encodeDecimal, multiplyByRatio } from '@/shared/utils/decimal';
import { formatQuantity, QUANTITY_SCALE } from '@/shared/utils/quantity';

import type { BuyingListItem } from '../services/buyingList';
import { describeOrder } from './lineTexts';

interface BuyingListRowProps {
  item: BuyingListItem;
  isChecked: boolean;
  onPress: () => void;
}

export function BuyingListRow({ item, isChecked, onPress }: BuyingListRowProps): ReactNode {
  const { t } = useTranslation();
  const { product } = item;
  const name = getPrimaryName(product, useLanguage());
  const order = describeOrder(t, item, product.sellMode);
  const description = t('purchasing.buyingList.figures', {
    daily: encodeDecimal(multiplyByRatio(item.dailyQuantity, 10, QUANTITY_SCALE), 1),
    stock: formatQuantity(item.stockQuantity, product.sellMode),
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name}, ${order}, ${description}`}
      onPress={onPress}
    >
      <ListRow
        leading={<ProductImage product={product} />}
        title={name}
        description={description}
        value={order}
        valueColor={isChecked ? 'text' : 'textSecondary'}
        trailing={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'outlineStrong'}
          />
        }
      />
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { formatQuantity } from '@/shared/utils/quantity';

import type { QuantityEntry } from '../hooks/useQuantityEntry';
import { useStockLevel } from '../hooks/useStockLevels';
import { formatStock } from './stockFormatting';

interface QuantityPadProps {
  product: Product;
  entry: QuantityEntry;
  /** Replaces the stock on hand under the product's name. */
  caption?: string;
  /** A control at the end of the heading. */
  action?: ReactNode;
  /** Shown between the figure and the keys. */
  children?: ReactNode;
}

/** The content that every stock sheet starts with: the product, the typed quantity and the keypad. */
export function QuantityPad({ product, entry, caption, action, children }: QuantityPadProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sellMode } = product;
  const level = useStockLevel(product.id);
  return (
    <>
      <View style={layout.row}>
        <ProductImage product={product} />
        <View style={layout.fill}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {getPrimaryName(product, language)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption ?? t('inventory.onHandQuantity', { quantity: formatStock(t, level.quantity, sellMode) })}
          </AppText>
        </View>
        {action}
      </View>
      <KeypadField
        label={t(`inventory.entryLabels.${sellMode}`)}
        text={entry.text}
        placeholder={formatQuantity(0, sellMode)}
      />
      {children}
      <Keypad onKeyPress={entry.pressKey} hasDecimalPoint={sellMode === 'weight'} />
    </>
  );
}

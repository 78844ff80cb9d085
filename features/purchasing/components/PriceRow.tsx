import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { parseNewPrice, type PriceListItem } from '../services/priceList';
import { CostCaption, describeCost } from './CostCaption';

const PRICE_BOX_WIDTH = 84;

interface PriceRowProps {
  item: PriceListItem;
  typedText: string | undefined;
  isActive: boolean;
  onSelect: (productId: string) => void;
}

/** Memoized, so that a key press renders one row. */
export const PriceRow = memo(function PriceRow({ item, typedText, isActive, onSelect }: PriceRowProps): ReactNode {
  const { t } = useTranslation();
  const { product, cost } = item;
  const name = getPrimaryName(product, useLanguage());
  const newPrice = parseNewPrice(product, typedText);
  const price = newPrice ?? product.price;
  return (
    <Touchable
      aria-label={`${name}, ${formatMoney(price)}, ${describeCost(t, { cost, price })}`}
      aria-selected={isActive}
      onPress={() => onSelect(product.id)}
      style={[layout.row, styles.row]}
    >
      <ProductImage product={product} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <CostCaption cost={cost} price={price} />
      </View>
      {newPrice !== null && (
        <AppText variant="caption" color="textSecondary" style={styles.oldPrice}>
          {formatMoney(product.price)}
        </AppText>
      )}
      <View style={[layout.centered, styles.priceBox, newPrice !== null && styles.changed, isActive && styles.active]}>
        <AppText variant="subtitle">
          {isActive && typedText !== undefined ? forceLeftToRight(typedText) : formatMoney(price)}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  oldPrice: { textDecorationLine: 'line-through' },
  priceBox: {
    minWidth: PRICE_BOX_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
  },
  changed: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  active: { borderWidth: sizes.activeBorder, borderColor: colors.primary },
});

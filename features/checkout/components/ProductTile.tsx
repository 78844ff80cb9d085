import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity, type Thousandths } from '@/shared/utils/quantity';

interface ProductTileProps {
  product: Product;
  cartQuantity: Thousandths;
  onSelect: (product: Product) => void;
}

export const ProductTile = memo(function ProductTile({ product, cartQuantity, onSelect }: ProductTileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getPrimaryName(product, language);
  const price = formatMoney(product.price);
  const unit = t(`common.units.${product.sellMode}`);
  return (
    <Touchable
      aria-label={`${name}, ${price} / ${unit}`}
      onPress={() => onSelect(product)}
      style={[styles.tile, cartQuantity > 0 && styles.inCart]}
    >
      <ProductImage product={product} size={sizes.touchTarget} />
      <AppText variant="bodyStrong" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {getSecondaryName(product, language) || ' '}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {price}
        </AppText>{' '}
        / {unit}
      </AppText>
      {cartQuantity > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="onPrimary">
            {formatQuantity(cartQuantity, product.sellMode)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    margin: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  inCart: { borderColor: colors.primary },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
});

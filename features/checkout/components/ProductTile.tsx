import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { useCartQuantity } from '@/features/sales/hooks/useCart';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';

export interface TileHandlers {
  onSelect: (product: Product) => void;
  onLongPress: (product: Product) => void;
}

type ProductTileProps = TileHandlers & { product: Product };

export const ProductTile = memo(function ProductTile({ product, onSelect, onLongPress }: ProductTileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cartQuantity = useCartQuantity(product.id);
  const quantity = formatQuantity(cartQuantity, product.sellMode);
  const name = getPrimaryName(product, language);
  const price = formatMoney(product.price);
  const unit = t(`common.units.${product.sellMode}`);
  return (
    <Touchable
      aria-label={`${name}, ${price} / ${unit}`}
      accessibilityHint={cartQuantity > 0 ? t('checkout.cart.quantityInCart', { quantity }) : undefined}
      onPress={() => onSelect(product)}
      onLongPress={() => onLongPress(product)}
      style={[styles.tile, cartQuantity > 0 && styles.inCart]}
    >
      <ProductImage product={product} size={sizes.touchTarget} />
      <AppText variant="bodyStrong" shrinksToFit>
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
            {quantity}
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

import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';

import { ProductImage } from './ProductImage';

export type TileProduct = ComponentProps<typeof ProductImage>['product'];

interface ImageTileProps {
  product: TileProduct;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ImageTile({ product, role, isSelected, onPress, style }: ImageTileProps): ReactNode {
  const name = getPrimaryName(product, useLanguage());
  return (
    <View style={[styles.cell, style]}>
      <Touchable
        role={role}
        aria-label={name}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <ProductImage product={product} size={sizes.touchTarget} />
        <AppText variant="captionStrong" align="center" numberOfLines={2}>
          {name}
        </AppText>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-circle" color="primary" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  checkMark: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});

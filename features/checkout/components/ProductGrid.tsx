import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { spacing } from '@/shared/theme/tokens';

import { ProductTile, type TileHandlers } from './ProductTile';

export interface GridProps extends TileHandlers {
  columnCount: number;
}

export function ProductGrid({ products, columnCount, ...handlers }: GridProps & { products: Product[] }): ReactNode {
  return (
    <FlashList
      data={products}
      numColumns={columnCount}
      keyExtractor={product => product.id}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <ProductTile product={item} {...handlers} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { ImageTile, type TileProduct } from './ImageTile';

const MIN_COLUMN_WIDTH = 115;

interface TileGridProps<Item> {
  items: Item[];
  role: 'checkbox' | 'radio';
  getKey: (item: Item) => string;
  isSelected: (item: Item) => boolean;
  onPress: (item: Item, index: number) => void;
  emptyState: ReactElement;
}

export function TileGrid<Item extends TileProduct>({
  items,
  role,
  getKey,
  isSelected,
  onPress,
  emptyState,
}: TileGridProps<Item>): ReactNode {
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <ImageTile
          product={item}
          role={role}
          isSelected={isSelected(item)}
          onPress={() => onPress(item, index)}
          style={layout.fill}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xs },
});

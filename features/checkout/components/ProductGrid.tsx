import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCategories, useQuickKeys } from '@/features/catalog/hooks/useCatalog';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { useCart } from '@/features/sales/hooks/useCart';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { spacing } from '@/shared/theme/tokens';
import { sumBy } from '@/shared/utils/decimal';

import { ProductTile } from './ProductTile';

const MIN_TILE_WIDTH = 116;

export function ProductGrid({ onSelect }: { onSelect: (product: Product) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const quickKeys = useQuickKeys();
  const cartLines = useCart()?.lines ?? [];
  const categories = useCategories().filter(category => quickKeys.some(product => product.categoryId === category.id));
  const [categoryId, setCategoryId] = useState<string>();
  return (
    <>
      <ChipBar>
        <Chip label={t('common.all')} isSelected={!categoryId} onPress={() => setCategoryId(undefined)} />
        {categories.map(category => (
          <Chip
            key={category.id}
            label={getPrimaryName(category, language)}
            isSelected={category.id === categoryId}
            onPress={() => setCategoryId(category.id)}
          />
        ))}
      </ChipBar>
      <FlashList
        data={categoryId ? quickKeys.filter(product => product.categoryId === categoryId) : quickKeys}
        numColumns={Math.floor(width / MIN_TILE_WIDTH)}
        keyExtractor={product => product.id}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <ProductTile
            product={item}
            cartQuantity={sumBy(cartLines, line => (line.productId === item.id ? line.quantity : 0))}
            onSelect={onSelect}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs },
});

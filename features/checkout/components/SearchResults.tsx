import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useProductSearch } from '@/features/catalog/hooks/useProductSearch';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { EmptyState } from '@/shared/components/EmptyState';
import { spacing } from '@/shared/theme/tokens';

import { type GridProps, ProductGrid } from './ProductGrid';

interface SearchResultsProps extends GridProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchResults({ query, onChangeQuery, onSelect, ...gridProps }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const products = useProductSearch(query);
  const selectResult = useCallback(
    (product: Product) => {
      Keyboard.dismiss();
      onChangeQuery('');
      onSelect(product);
    },
    [onChangeQuery, onSelect]
  );

  if (products.length === 0) {
    return (
      <EmptyState
        tone="neutral"
        icon="magnify"
        title={t('checkout.search.noResults')}
        message={t('checkout.search.noResultsHint')}
      />
    );
  }
  return (
    <View style={styles.results}>
      <ProductGrid products={products} onSelect={selectResult} {...gridProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, paddingTop: spacing.xs },
});

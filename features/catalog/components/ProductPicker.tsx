import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';

import { useProductSearch } from '../hooks/useProductSearch';
import type { Product } from '../repositories/productRepository';
import { NoMatches } from './NoMatches';
import { ProductImage } from './ProductImage';
import { SearchHeader } from './SearchHeader';

interface ProductPickerProps {
  onSelect: (product: Product) => void;
  /** The figure at the end of a row, such as the stock on hand. */
  formatValue?: (product: Product) => string | undefined;
}

/** A searchable list of the active products. It fills its parent, such as a Screen with `isScrollable={false}`. */
export function ProductPicker({ onSelect, formatValue }: ProductPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const products = useProductSearch(query);
  return (
    <View style={layout.fill}>
      <SearchHeader placeholder={t('catalog.search')} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={products}
        keyExtractor={product => product.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={query ? <NoMatches /> : <EmptyState icon="tag-outline" title={t('catalog.empty')} />}
        renderItem={({ item }) => (
          <ListRow
            leading={<ProductImage product={item} />}
            title={getPrimaryName(item, language)}
            description={getSecondaryName(item, language)}
            value={formatValue?.(item)}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </View>
  );
}

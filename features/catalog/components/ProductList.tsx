import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';

import { useCategories, useProduct } from '../hooks/useCatalog';
import { useOverrideScopes } from '../hooks/usePrices';
import { useProductSearch } from '../hooks/useProductSearch';
import { CategoryFilter } from './CategoryFilter';
import { NoMatches } from './NoMatches';
import { PriceRow } from './PriceRow';
import { PriceSheet } from './PriceSheet';
import { SearchHeader } from './SearchHeader';

export function ProductList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  const [repricedId, setRepricedId] = useState<string>();
  const repricedProduct = useProduct(repricedId);
  const overrideScopes = useOverrideScopes();
  const categories = useCategories();
  // The selected category can be deleted while this list is mounted.
  const categoryId = categories.find(category => category.id === selectedCategoryId)?.id;
  const matches = useProductSearch(query);
  const products = useMemo(
    () => (categoryId ? matches.filter(product => product.categoryId === categoryId) : matches),
    [matches, categoryId]
  );

  function changeQuery(text: string): void {
    if (query === '') setSelectedCategoryId(undefined);
    setQuery(text);
  }

  return (
    <>
      <SearchHeader placeholder={t('catalog.search')} query={query} onChangeQuery={changeQuery}>
        <CategoryFilter categories={categories} selectedId={categoryId} onSelect={setSelectedCategoryId} />
      </SearchHeader>
      <FlashList
        // A new filter starts at the top of its results.
        key={`${categoryId}/${query === ''}`}
        data={products}
        keyExtractor={product => product.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoMatches />}
        renderItem={({ item }) => (
          <PriceRow
            product={item}
            priceText={formatMoney(item.price)}
            overrideScope={overrideScopes.get(item.id)}
            onPress={() => navigation.navigate('ProductForm', { productId: item.id })}
            onPressPrice={() => setRepricedId(item.id)}
          />
        )}
      />
      {repricedProduct && <PriceSheet product={repricedProduct} onClose={() => setRepricedId(undefined)} />}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ActionRow } from '../components/ActionRow';
import { NoMatches } from '../components/NoMatches';
import { ProductImage } from '../components/ProductImage';
import { SearchHeader } from '../components/SearchHeader';
import { useArchivedProducts } from '../hooks/useCatalog';
import { useSetArchived } from '../hooks/useSetArchived';
import { buildIndexEntry, querySearchIndex } from '../services/searchIndex';

export function ArchivedProductsScreen({ navigation }: ScreenProps<'ArchivedProducts'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const products = useArchivedProducts();
  const index = useMemo(() => products.map(buildIndexEntry), [products]);
  const setArchived = useSetArchived();

  if (products.length === 0)
    return (
      <Screen title={t('catalog.archive.title')}>
        <EmptyState
          icon="archive-outline"
          title={t('catalog.archive.empty')}
          message={t('catalog.archive.emptyHint')}
        />
      </Screen>
    );
  return (
    <Screen title={t('catalog.archive.title')} isScrollable={false}>
      <SearchHeader placeholder={t('catalog.search')} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={querySearchIndex(index, query)}
        keyExtractor={product => product.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoMatches />}
        renderItem={({ item }) => (
          <ActionRow
            leading={<ProductImage product={item} />}
            title={getPrimaryName(item, language)}
            description={getSecondaryName(item, language)}
            onPress={() => navigation.navigate('ProductForm', { productId: item.id })}
          >
            <Chip
              label={t('catalog.archive.restore')}
              accessibilityLabel={t('catalog.archive.restoreNamed', { name: getPrimaryName(item, language) })}
              onPress={() => setArchived.run({ id: item.id, isArchived: false })}
            />
          </ActionRow>
        )}
      />
    </Screen>
  );
}

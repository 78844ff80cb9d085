import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

import { useAddedStarterKeys } from '../hooks/useCatalog';
import { searchStarterItems, STARTER_CATEGORIES, STARTER_ITEMS, type StarterItem } from '../services/starterCatalog';
import { CategoryFilter } from './CategoryFilter';
import { NoMatches } from './NoMatches';
import { SearchHeader } from './SearchHeader';
import { TileGrid } from './TileGrid';

interface StarterSelectionProps {
  selectedItems: StarterItem[];
  onChange: (selectedItems: StarterItem[]) => void;
  onContinue: () => void;
}

export function StarterSelection({ selectedItems, onChange, onContinue }: StarterSelectionProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [categoryKey, setCategoryKey] = useState<string>();
  const addedKeys = useAddedStarterKeys();
  const visibleItems = searchStarterItems(query).filter(
    item => !addedKeys.has(item.imageKey) && (!categoryKey || item.categoryKey === categoryKey)
  );
  const isSelected = (item: StarterItem) => selectedItems.includes(item);
  const isAllSelected = visibleItems.every(isSelected);
  const count = selectedItems.length;

  function setSelected(changedItems: StarterItem[], shouldSelect: boolean): void {
    onChange(STARTER_ITEMS.filter(item => (changedItems.includes(item) ? shouldSelect : isSelected(item))));
  }

  function changeQuery(text: string): void {
    setCategoryKey(undefined);
    setQuery(text);
  }

  const selectAllAction = visibleItems.length > 0 && (
    <AppButton
      variant="text"
      label={t(isAllSelected ? 'catalog.starter.selectNone' : 'catalog.starter.selectAll')}
      onPress={() => setSelected(visibleItems, !isAllSelected)}
    />
  );
  const footer = (
    <AppButton
      label={t(count > 0 ? 'catalog.starter.setPrices' : 'catalog.starter.prompt')}
      detail={count > 0 ? t('catalog.productCount', { count }) : undefined}
      disabled={count === 0}
      onPress={onContinue}
    />
  );
  return (
    <Screen
      title={t('catalog.starter.title')}
      actions={selectAllAction}
      isScrollable={false}
      isFullWidth
      footer={footer}
    >
      <SearchHeader placeholder={t('catalog.searchByName')} query={query} onChangeQuery={changeQuery}>
        <CategoryFilter categories={STARTER_CATEGORIES} selectedId={categoryKey} onSelect={setCategoryKey} />
      </SearchHeader>
      <TileGrid
        key={categoryKey}
        role="checkbox"
        items={visibleItems}
        getKey={item => item.imageKey}
        isSelected={isSelected}
        onPress={item => setSelected([item], !isSelected(item))}
        emptyState={query ? <NoMatches /> : <EmptyState icon="check-all" title={t('catalog.starter.allAdded')} />}
      />
    </Screen>
  );
}

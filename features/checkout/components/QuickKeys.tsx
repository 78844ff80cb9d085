import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryFilter } from '@/features/catalog/components/CategoryFilter';
import { useCategories, useQuickKeys } from '@/features/catalog/hooks/useCatalog';
import { EmptyState } from '@/shared/components/EmptyState';

import { type GridProps, ProductGrid } from './ProductGrid';

export const QuickKeys = memo(function QuickKeys(gridProps: GridProps): ReactNode {
  const { t } = useTranslation();
  const quickKeys = useQuickKeys();
  const categories = useCategories().filter(category => quickKeys.some(product => product.categoryId === category.id));
  const [selectedId, setSelectedId] = useState<string>();
  // A sync can remove the selected category, or its last quick key.
  const categoryId = categories.find(category => category.id === selectedId)?.id;

  if (quickKeys.length === 0) {
    return (
      <EmptyState
        icon="view-grid-outline"
        title={t('checkout.search.noQuickKeys')}
        message={t('checkout.search.noQuickKeysHint')}
      />
    );
  }
  return (
    <>
      <CategoryFilter categories={categories} selectedId={categoryId} onSelect={setSelectedId} />
      <ProductGrid
        key={categoryId}
        products={categoryId ? quickKeys.filter(product => product.categoryId === categoryId) : quickKeys}
        {...gridProps}
      />
    </>
  );
});

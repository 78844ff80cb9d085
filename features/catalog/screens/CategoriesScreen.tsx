import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';

import { ActionRow } from '../components/ActionRow';
import { CategoryDialog } from '../components/CategoryDialog';
import { useCategories, useProductCountsByCategory } from '../hooks/useCatalog';
import type { Category } from '../repositories/categoryRepository';
import { moveCategory } from '../services/categories';

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const actor = useActor();
  const categories = useCategories();
  const productCounts = useProductCountsByCategory();
  const [dialog, setDialog] = useState<{ category?: Category }>();
  const move = useAction((context, { index, offset }: { index: number; offset: number }) =>
    moveCategory(context, actor, index, index + offset)
  );

  function renderCategory({ item, index }: { item: Category; index: number }) {
    const name = getPrimaryName(item, language);
    return (
      <ActionRow
        title={name}
        description={t('catalog.productCount', { count: productCounts.get(item.id) ?? 0 })}
        onPress={() => setDialog({ category: item })}
      >
        <IconAction
          icon="arrow-up"
          label={t('catalog.categories.moveUp', { name })}
          disabled={index === 0}
          onPress={() => move.run({ index, offset: -1 })}
        />
        <IconAction
          icon="arrow-down"
          label={t('catalog.categories.moveDown', { name })}
          disabled={index === categories.length - 1}
          onPress={() => move.run({ index, offset: 1 })}
        />
      </ActionRow>
    );
  }

  return (
    <Screen
      title={t('catalog.categories.title')}
      isScrollable={false}
      footer={<AppButton icon="plus" label={t('catalog.categories.add')} onPress={() => setDialog({})} />}
    >
      <FlashList
        data={categories}
        keyExtractor={category => category.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="shape-outline"
            title={t('catalog.categories.empty')}
            message={t('catalog.categories.emptyHint')}
          />
        }
        renderItem={renderCategory}
      />
      {dialog && <CategoryDialog category={dialog.category} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';

import { useCategories } from '../hooks/useCatalog';
import type { ProductForm } from '../hooks/useProductForm';
import { CategoryDialog } from './CategoryDialog';
import { FormSelect } from './FormSelect';

export function CategoryField({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useCategories().map(category => ({ id: category.id, name: getPrimaryName(category, language) }));
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('catalog.categories.add'), onPress: () => setIsAdding(true) };
  return (
    <>
      <FormSelect form={form} name="categoryId" label={t('catalog.category')} options={options} addAction={addAction} />
      {isAdding && (
        <CategoryDialog
          onSaved={category => form.setValue('categoryId', category.id, { shouldDirty: true })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/shared/components/Chip';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { type BilingualName, getPrimaryName } from '@/shared/locales/names';

interface CategoryFilterProps {
  categories: (BilingualName & { id: string })[];
  selectedId: string | undefined;
  onSelect: (categoryId: string | undefined) => void;
}

export function CategoryFilter({ categories, selectedId, onSelect }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (categories.length === 0) return null;
  return (
    <ChipBar>
      <Chip label={t('common.all')} isSelected={selectedId === undefined} onPress={() => onSelect(undefined)} />
      {categories.map(({ id, ...names }) => (
        <Chip
          key={id}
          label={getPrimaryName(names, language)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipBar>
  );
}

import { useTranslation } from 'react-i18next';

import { useCategories } from '@/features/catalog/hooks/useCatalog';
import { countDraftLines, countDrafts, stockLevels } from '@/shared/database/schema/inventory';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { getPrimaryName } from '@/shared/locales/names';

import { type CountDraft, type CountLine, findCountDraft, listCountLines } from '../repositories/countRepository';
import { listDraftVariances, type VarianceLine } from '../services/countVariance';

export function useCountDraft(): CountDraft | undefined {
  return useLiveQuery([countDrafts], findCountDraft);
}

export function useCountLines(): CountLine[] {
  return useLiveQuery([countDraftLines], listCountLines);
}

export function useDraftVariances(): VarianceLine[] {
  return useLiveQuery([countDraftLines, stockLevels], listDraftVariances);
}

export function useCountTitle(categoryId: string | null | undefined): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = useCategories().find(({ id }) => id === categoryId);
  if (!category) return t('inventory.count.title');
  return t('inventory.count.categoryTitle', { name: getPrimaryName(category, language) });
}

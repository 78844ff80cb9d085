import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState tone="neutral" icon="magnify" title={t('catalog.noMatches')} message={t('catalog.noMatchesHint')} />
  );
}

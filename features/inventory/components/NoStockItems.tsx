import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';

import type { StockFilter } from '../services/stockItems';

export function NoStockItems({ filter }: { filter: StockFilter }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={filter === 'all' ? 'package-variant' : 'check-circle-outline'}
      title={t(`inventory.empty.${filter}.title`)}
      message={t(`inventory.empty.${filter}.message`)}
    />
  );
}

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { Notice } from '@/shared/components/Notice';
import { describeError } from '@/shared/locales/describeError';

export function NextPageButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <Notice isBanner tone="warning" text={describeError(t, query.error)} />}
      <AppButton
        variant="text"
        label={t('inventory.history.showOlder')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}

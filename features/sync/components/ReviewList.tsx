import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { Notice } from '@/shared/components/Notice';
import { QueryStatus } from '@/shared/components/QueryView';
import { describeError } from '@/shared/locales/describeError';
import { spacing } from '@/shared/theme/tokens';

interface ReviewListProps<Entry> {
  query: UseInfiniteQueryResult<Entry[]>;
  emptyState: ReactNode;
  renderEntry: (entry: Entry) => ReactElement;
}

export function ReviewList<Entry extends { id: string }>({
  query,
  emptyState,
  renderEntry,
}: ReviewListProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  if (!data) return <QueryStatus query={query} />;
  if (data.length === 0) return emptyState;
  const nextPageButton = (
    <AppButton variant="text" label={t('sync.showOlder')} isLoading={isFetchingNextPage} onPress={fetchNextPage} />
  );
  return (
    <>
      {error && <Notice isBanner tone="warning" text={describeError(t, error)} />}
      <FlashList
        data={data}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => renderEntry(item)}
        contentContainerStyle={listStyles.content}
        ListFooterComponent={hasNextPage ? nextPageButton : null}
        refreshing={query.isRefetching}
        onRefresh={query.refetch}
        // New entries must come into view after a refresh.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

export const listStyles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
});

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { NetworkError } from '../api/errors';
import { describeError } from '../locales/describeError';
import { colors, spacing } from '../theme/tokens';
import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders server data, or its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryStatus query={query} /> : children(query.data);
}

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.error)
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.spinner} />
    );
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.needsConnection' : 'common.loadFailed')}
      message={describeError(t, query.error)}
    >
      <AppButton variant="tonal" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});

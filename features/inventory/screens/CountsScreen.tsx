import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCategories, useProducts } from '@/features/catalog/hooks/useCatalog';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { formatDateTime } from '@/shared/utils/dates';

import { CountHistoryRow } from '../components/CountHistoryRow';
import { ListHeader } from '../components/ListHeader';
import { NextPageButton } from '../components/NextPageButton';
import { useCountDraft, useCountLines, useCountTitle } from '../hooks/useCountDraft';
import { useCountHistory } from '../hooks/useStockHistory';
import { startCount } from '../services/counts';

export function CountsScreen({ navigation }: ScreenProps<'Counts'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const draft = useCountDraft();
  const draftTitle = useCountTitle(draft?.categoryId);
  const lineCount = useCountLines().length;
  const { counts, query } = useCountHistory();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const start = useAction(context => startCount(context, categoryId), {
    onSuccess: () => navigation.navigate('Count'),
  });
  const usedCategoryIds = new Set(useProducts().map(product => product.categoryId));
  const categories = useCategories().filter(category => usedCategoryIds.has(category.id));
  return (
    <Screen
      title={t('inventory.count.listTitle')}
      isScrollable={false}
      footer={<AppButton label={t(draft ? 'inventory.count.resume' : 'inventory.count.start')} onPress={start.run} />}
    >
      <FlashList
        data={counts}
        keyExtractor={count => count.id}
        renderItem={({ item }) => <CountHistoryRow count={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ListHeader heading={t('inventory.count.history')}>
            {draft ? (
              <Card title={draftTitle}>
                <SummaryRow label={t('inventory.count.startedAt')} value={formatDateTime(draft.startedAt)} />
                <SummaryRow label={t('inventory.count.counted')} value={t('common.itemCount', { count: lineCount })} />
              </Card>
            ) : (
              <Card title={t('inventory.count.scope')}>
                <View role="radiogroup" aria-label={t('inventory.count.scope')} style={layout.wrappingRow}>
                  <Chip
                    label={t('inventory.count.allProducts')}
                    isSelected={categoryId === null}
                    onPress={() => setCategoryId(null)}
                  />
                  {categories.map(category => (
                    <Chip
                      key={category.id}
                      label={getPrimaryName(category, language)}
                      isSelected={category.id === categoryId}
                      onPress={() => setCategoryId(category.id)}
                    />
                  ))}
                </View>
              </Card>
            )}
          </ListHeader>
        }
        ListEmptyComponent={<EmptyHistory query={query} />}
        ListFooterComponent={<NextPageButton query={query} />}
      />
    </Screen>
  );
}

function EmptyHistory({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <QueryStatus query={query} />;
  if (query.isError) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon="cloud-off-outline"
        text={t('inventory.count.historyUnavailable')}
        onPress={query.refetch}
      />
    );
  }
  return (
    <EmptyState
      tone="neutral"
      icon="clipboard-text-outline"
      title={t('inventory.count.noHistory')}
      message={t('inventory.count.noHistoryHint')}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { EmptyState } from '@/shared/components/EmptyState';
import { QueryStatus, QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { Sheet } from '@/shared/components/Sheet';
import { useServices } from '@/shared/context/useServices';
import type { ScreenProps } from '@/shared/navigation/routes';
import { spacing } from '@/shared/theme/tokens';

import { PurchaseRow } from '../components/PurchaseRow';
import { PurchaseSummary } from '../components/PurchaseSummary';
import type { Purchase } from '../repositories/purchaseRepository';
import { fetchOlderPurchases, RETENTION_DAYS } from '../services/purchaseHistory';

export function OlderPurchasesScreen({ route }: ScreenProps<'OlderPurchases'>): ReactNode {
  const { t } = useTranslation();
  const context = useServices();
  const { supplierId } = route.params;
  const [selectedPurchase, setSelectedPurchase] = useState<Purchase>();
  const query = useInfiniteQuery({
    queryKey: ['olderPurchases', supplierId],
    queryFn: ({ pageParam }) => fetchOlderPurchases(context, { supplierId, lastPurchase: pageParam }),
    initialPageParam: undefined as Purchase | undefined,
    getNextPageParam: page => (page.hasMore ? page.purchases.at(-1) : undefined),
  });
  return (
    <Screen title={t('purchasing.older.title')} isScrollable={false}>
      <QueryView query={query}>
        {({ pages }) => (
          <FlashList
            data={pages.flatMap(page => page.purchases)}
            keyExtractor={purchase => purchase.id}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                icon="history"
                title={t('purchasing.older.empty')}
                message={t('purchasing.older.emptyHint', { days: RETENTION_DAYS })}
              />
            }
            ListFooterComponent={query.hasNextPage ? <QueryStatus query={query} /> : null}
            renderItem={({ item }) => <PurchaseRow purchase={item} onPress={() => setSelectedPurchase(item)} />}
          />
        )}
      </QueryView>
      {selectedPurchase && (
        <Sheet onClose={() => setSelectedPurchase(undefined)}>
          <View style={styles.summary}>
            <PurchaseSummary purchase={selectedPurchase} />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: -spacing.md },
});

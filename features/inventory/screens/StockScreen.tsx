import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NoMatches } from '@/features/catalog/components/NoMatches';
import { SearchHeader } from '@/features/catalog/components/SearchHeader';
import { useProducts } from '@/features/catalog/hooks/useCatalog';
import { useProductSearch } from '@/features/catalog/hooks/useProductSearch';
import { AppText } from '@/shared/components/AppText';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/context/useServices';
import { spacing } from '@/shared/theme/tokens';
import { sumBy } from '@/shared/utils/decimal';

import { NoStockItems } from '../components/NoStockItems';
import { formatCost } from '../components/stockFormatting';
import { StockRow } from '../components/StockRow';
import { StockTasks } from '../components/StockTasks';
import { useStockItems } from '../hooks/useStockItems';
import { filterStockItems, STOCK_FILTERS, type StockFilter } from '../services/stockItems';

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StockFilter>('all');
  const allItems = useStockItems(useProducts());
  const matchingItems = useStockItems(useProductSearch(query));
  const stockValue = formatCost(
    t,
    sumBy(allItems, item => item.value)
  );
  return (
    <Screen
      title={t('common.tabs.stock')}
      isScrollable={false}
      actions={
        <View accessible aria-label={`${t('inventory.stockValue')}: ${stockValue}`} style={styles.value}>
          <AppText variant="caption" color="textSecondary">
            {t('inventory.stockValue')}
          </AppText>
          <AppText variant="bodyStrong">{stockValue}</AppText>
        </View>
      }
    >
      <SearchHeader placeholder={t('inventory.search')} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={filterStockItems(matchingItems, filter)}
        keyExtractor={item => item.product.id}
        renderItem={({ item }) => <StockRow item={item} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={query ? <NoMatches /> : <NoStockItems filter={filter} />}
        ListHeaderComponent={
          <>
            {query === '' && <StockTasks />}
            <OfflineLevelsNotice />
            <ChipBar>
              {STOCK_FILTERS.map(option => (
                <Chip
                  key={option}
                  label={t(`inventory.filters.${option}`, { total: filterStockItems(matchingItems, option).length })}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipBar>
          </>
        }
      />
    </Screen>
  );
}

function OfflineLevelsNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  return !isOnline && <Notice isBanner tone="warning" icon="cloud-off-outline" text={t('inventory.offline')} />;
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end', paddingEnd: spacing.sm },
});

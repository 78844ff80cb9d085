import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PriceScope } from '@/features/catalog/services/changePrices';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { Screen } from '@/shared/components/Screen';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useIsWideLayout } from '@/shared/hooks/useIsWideLayout';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors } from '@/shared/theme/tokens';

import { PriceKeypadPanel } from '../components/PriceKeypadPanel';
import { PriceList } from '../components/PriceList';
import { PriceScopeMenu } from '../components/PriceScopeMenu';
import { usePriceEntry } from '../hooks/usePriceEntry';
import { usePriceList } from '../hooks/usePriceList';
import { useSavePrices } from '../hooks/useSavePrices';
import { filterPriceList, getInitialFilter, listPriceEdits, listPriceFilters } from '../services/priceList';

export function TodaysPricesScreen({ route, navigation }: ScreenProps<'TodaysPrices'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const purchasedIds = route.params?.productIds;
  const allItems = usePriceList();
  const [filters] = useState(() => listPriceFilters(allItems, purchasedIds));
  const [filter, setFilter] = useState(() => getInitialFilter(allItems, purchasedIds));
  const [scope, setScope] = useState<PriceScope>('store');
  const items = useMemo(() => filterPriceList(allItems, filter, purchasedIds), [allItems, filter, purchasedIds]);
  const entry = usePriceEntry(items);
  const edits = listPriceEdits(allItems, entry.textsByProductId);
  const hasEdits = edits.length > 0;
  const saving = useSavePrices(scope, entry.clearTexts);
  useDiscardGuard(hasEdits);
  return (
    <Screen
      title={t('purchasing.prices.title')}
      actions={<PriceScopeMenu scope={scope} onChange={setScope} />}
      background="surface"
      isScrollable={false}
      isFullWidth
    >
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={layout.fill}>
          <ChipBar>
            {filters.map(option => (
              <Chip
                key={option}
                label={t(`purchasing.prices.filters.${option}`)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipBar>
          <PriceList items={items} filter={filter} entry={entry} />
        </View>
        {(items.length > 0 || hasEdits) && (
          <PriceKeypadPanel
            entry={entry}
            suggestion={items[entry.activeIndex]?.suggestion}
            submitLabel={hasEdits ? t('purchasing.prices.save', { count: edits.length }) : t('common.done')}
            onSubmit={() => (hasEdits ? saving.run(edits) : navigation.goBack())}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.background },
  wideContent: { flexDirection: 'row' },
});

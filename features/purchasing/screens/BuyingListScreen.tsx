import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';
import { formatDateTime } from '@/shared/utils/dates';

import { BuyingListRow } from '../components/BuyingListRow';
import { useBuyingList } from '../hooks/useBuyingList';
import { createBuyingListDrafts } from '../services/buyingList';

const DAY_COUNTS = [1, 2, 3, 7];

export function BuyingListScreen({ navigation }: ScreenProps<'BuyingList'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const [dayCount, setDayCount] = useState(1);
  const [exclusions, setExclusions] = useState<Record<string, boolean>>({});
  const { items, fetchedAt, isRefreshing } = useBuyingList(dayCount);
  const checkedItems = items.filter(item => !exclusions[item.product.id]);
  const creation = useAction(context => createBuyingListDrafts(context, actor, checkedItems), {
    onSuccess([draft, secondDraft]) {
      if (draft && !secondDraft) navigation.replace('Purchase', { purchaseId: draft.id });
      else navigation.popTo('Purchases');
    },
  });
  return (
    <Screen
      title={t('purchasing.buyingList.title')}
      isScrollable={false}
      footer={
        <AppButton
          label={t('purchasing.buyingList.createDraft')}
          detail={t('common.itemCount', { count: checkedItems.length })}
          disabled={checkedItems.length === 0}
          onPress={creation.run}
        />
      }
    >
      {fetchedAt === undefined ? (
        <Notice
          isBanner
          tone={isRefreshing ? 'neutral' : 'warning'}
          text={t(isRefreshing ? 'common.loading' : 'purchasing.buyingList.noFigures')}
        />
      ) : (
        <Notice
          isBanner
          tone="neutral"
          text={t('purchasing.buyingList.fetchedAt', { time: formatDateTime(fetchedAt) })}
        />
      )}
      <ChipBar>
        {DAY_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('purchasing.buyingList.dayCount', { count })}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </ChipBar>
      <FlashList
        data={items}
        keyExtractor={item => item.product.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('purchasing.buyingList.empty')}
            message={t('purchasing.buyingList.emptyHint')}
          />
        }
        renderItem={({ item }) => {
          const isChecked = !exclusions[item.product.id];
          return (
            <BuyingListRow
              item={item}
              isChecked={isChecked}
              onPress={() => setExclusions({ ...exclusions, [item.product.id]: isChecked })}
            />
          );
        }}
      />
    </Screen>
  );
}

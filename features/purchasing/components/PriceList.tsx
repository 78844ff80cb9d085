import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';

import type { PriceEntry } from '../hooks/usePriceEntry';
import { LOW_MARGIN_PERCENT } from '../services/margins';
import type { PriceFilter, PriceListItem } from '../services/priceList';
import { PriceRow } from './PriceRow';

interface PriceListProps {
  items: PriceListItem[];
  filter: PriceFilter;
  entry: PriceEntry;
}

/** Keeps the active row in the middle of the list. */
export function PriceList({ items, filter, entry }: PriceListProps): ReactNode {
  const { t } = useTranslation();
  const { activeIndex, textsByProductId, selectItem } = entry;
  const list = useRef<FlashListRef<PriceListItem>>(null);

  useEffect(() => {
    void list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
  }, [activeIndex, filter]);

  if (items.length === 0)
    return (
      <EmptyState
        icon="tag-outline"
        title={t('purchasing.prices.empty')}
        message={t(`purchasing.prices.emptyHints.${filter}`, { percent: LOW_MARGIN_PERCENT })}
      />
    );
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={item => item.product.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <PriceRow
          item={item}
          typedText={textsByProductId[item.product.id]}
          isActive={index === activeIndex}
          onSelect={selectItem}
        />
      )}
    />
  );
}

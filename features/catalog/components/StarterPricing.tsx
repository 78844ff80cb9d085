import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { Keypad } from '@/shared/components/Keypad';
import { Screen } from '@/shared/components/Screen';
import { layout } from '@/shared/theme/layout';

import type { StarterPrices } from '../hooks/useStarterPrices';
import { buttonRowStyles } from './buttonRowStyles';
import { PriceRow } from './PriceRow';

interface StarterPricingProps {
  prices: StarterPrices;
  onEditSelection: () => void;
  onSubmit: () => void;
}

export function StarterPricing({ prices, onEditSelection, onSubmit }: StarterPricingProps): ReactNode {
  const { t } = useTranslation();
  const { rows, pricedItems, activeIndex, activateRow, pressKey } = prices;
  const list = useRef<FlashListRef<(typeof rows)[number]>>(null);

  useEffect(() => {
    void list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
  }, [activeIndex]);

  const footer = (
    <>
      <Keypad onKeyPress={pressKey} />
      <View style={layout.row}>
        <AppButton
          variant="tonal"
          label={t('catalog.starter.next')}
          onPress={() => activateRow((activeIndex + 1) % rows.length)}
          style={buttonRowStyles.button}
        />
        <AppButton
          label={t('catalog.starter.add', { count: pricedItems.length })}
          disabled={pricedItems.length === 0}
          onPress={onSubmit}
          style={buttonRowStyles.button}
        />
      </View>
    </>
  );
  return (
    <Screen
      title={t('catalog.starter.pricesTitle')}
      actions={<AppButton variant="text" label={t('catalog.starter.editSelection')} onPress={onEditSelection} />}
      isScrollable={false}
      footer={footer}
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={row => row.item.imageKey}
        renderItem={({ item: { item, text }, index }) => (
          <PriceRow
            product={item}
            priceText={text}
            isActive={index === activeIndex}
            onPress={() => activateRow(index)}
          />
        )}
      />
    </Screen>
  );
}

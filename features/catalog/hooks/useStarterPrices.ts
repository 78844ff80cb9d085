import { useState } from 'react';

import { applyKey, type KeypadKey, MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { formatMoney } from '@/shared/utils/money';

import { parsePrice } from '../services/changePrices';
import type { PricedStarterItem, StarterItem } from '../services/starterCatalog';

export interface StarterPrices {
  rows: { item: StarterItem; text: string }[];
  pricedItems: PricedStarterItem[];
  activeIndex: number;
  /** The next digit replaces the price of that row. */
  activateRow: (index: number) => void;
  pressKey: (key: KeypadKey) => void;
}

/** The prices typed for `items`. They are kept by item, so they survive a change of the selection. */
export function useStarterPrices(items: StarterItem[]): StarterPrices {
  const [entry, setEntry] = useState({ texts: new Map<string, string>(), activeIndex: 0, isPreset: true });
  const rows = items.map((item, index) => {
    const typedText = entry.texts.get(item.imageKey) ?? '';
    const price = parsePrice(typedText);
    return { item, price, text: price === null || index === entry.activeIndex ? typedText : formatMoney(price) };
  });

  function pressKey(key: KeypadKey): void {
    setEntry(previous => {
      const { texts, activeIndex, isPreset } = previous;
      const item = items[activeIndex];
      if (!item) return previous;
      const text = isPreset && key !== 'backspace' ? '' : (texts.get(item.imageKey) ?? '');
      return {
        texts: new Map(texts).set(item.imageKey, applyKey(text, key, MONEY_FORMAT)),
        activeIndex,
        isPreset: false,
      };
    });
  }

  return {
    rows,
    pricedItems: rows.flatMap(({ item, price }) => (price === null ? [] : { ...item, price })),
    activeIndex: entry.activeIndex,
    activateRow: activeIndex => setEntry(({ texts }) => ({ texts, activeIndex, isPreset: true })),
    pressKey,
  };
}

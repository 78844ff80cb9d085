import { useCallback, useState } from 'react';

import { applyKey, type KeypadKey, MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { encodeMoney, type Halalas } from '@/shared/utils/money';

import type { PriceListItem } from '../services/priceList';

interface EntryState {
  selectedId?: string;
  /** Whether the next digit replaces the active price instead of extending it. */
  isReplacing: boolean;
  textsByProductId: Record<string, string>;
}

export interface PriceEntry extends Pick<EntryState, 'textsByProductId'> {
  activeIndex: number;
  /** Its identity is stable. */
  selectItem: (productId: string) => void;
  selectNextItem: () => void;
  pressKey: (key: KeypadKey) => void;
  presetPrice: (price: Halalas) => void;
  clearTexts: () => void;
}

/** One keypad that edits the prices of `items`. Typed prices are kept when `items` changes. */
export function usePriceEntry(items: PriceListItem[]): PriceEntry {
  const [state, setState] = useState<EntryState>({ isReplacing: true, textsByProductId: {} });
  const activeIndex = Math.max(
    0,
    items.findIndex(item => item.product.id === state.selectedId)
  );
  const selectItem = useCallback(
    (selectedId?: string) => setState(previous => ({ ...previous, selectedId, isReplacing: true })),
    []
  );

  function updateActiveText(computeText: (text: string, isReplacing: boolean) => string, isReplacing: boolean): void {
    const product = items[activeIndex]?.product;
    if (!product) return;
    setState(previous => {
      const text = computeText(
        previous.textsByProductId[product.id] ?? encodeMoney(product.price),
        previous.isReplacing || previous.selectedId !== product.id
      );
      return {
        selectedId: product.id,
        isReplacing,
        textsByProductId: { ...previous.textsByProductId, [product.id]: text },
      };
    });
  }

  return {
    activeIndex,
    textsByProductId: state.textsByProductId,
    selectItem,
    selectNextItem: () => selectItem(items[activeIndex + 1]?.product.id),
    pressKey: key =>
      updateActiveText(
        (text, isReplacing) => applyKey(isReplacing && key !== 'backspace' ? '' : text, key, MONEY_FORMAT),
        false
      ),
    presetPrice: price => updateActiveText(() => encodeMoney(price), true),
    clearTexts: () => setState(previous => ({ ...previous, isReplacing: true, textsByProductId: {} })),
  };
}

import { type KeypadText, useKeypadText } from '@/shared/hooks/useKeypadText';
import { formatQuantity, parseQuantity, type SellMode, type Thousandths } from '@/shared/utils/quantity';

import { ENTRY_FORMATS } from '../services/stockEntry';

export interface QuantityEntry extends KeypadText {
  /** Zero while the text is empty. */
  quantity: Thousandths;
}

export function useQuantityEntry(sellMode: SellMode, initialQuantity?: Thousandths): QuantityEntry {
  const initialText = initialQuantity === undefined ? '' : formatQuantity(initialQuantity, sellMode);
  const entry = useKeypadText(ENTRY_FORMATS[sellMode], initialText);
  return { ...entry, quantity: parseQuantity(entry.text) ?? 0 };
}

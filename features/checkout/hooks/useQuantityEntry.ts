import { useState } from 'react';

import type { Product } from '@/features/catalog/repositories/productRepository';
import type { LineQuantity } from '@/features/sales/services/cartLines';
import { type KeypadText, useKeypadText } from '@/shared/hooks/useKeypadText';
import { MONEY_FORMAT, UNIT_FORMAT, WEIGHT_FORMAT } from '@/shared/utils/keypadInput';
import { formatQuantity, parseQuantity, type Thousandths } from '@/shared/utils/quantity';

import { parseAmountAsWeight, parseNetQuantity } from '../services/quantityEntry';

export type QuantityMode = 'weight' | 'unit' | 'amount' | 'tare';

export interface QuantityEntryState {
  mode: QuantityMode;
  setMode: (mode: QuantityMode) => void;
  /** The field that the keypad edits in `mode`. */
  field: KeypadText;
  tare: Thousandths;
  result: LineQuantity;
}

export function useQuantityEntry(
  { sellMode, price }: Pick<Product, 'sellMode' | 'price'>,
  initialQuantity: Thousandths | undefined
): QuantityEntryState {
  const [mode, setMode] = useState<QuantityMode>(sellMode);
  const quantityField = useKeypadText(
    sellMode === 'weight' ? WEIGHT_FORMAT : UNIT_FORMAT,
    initialQuantity ? formatQuantity(initialQuantity, sellMode) : ''
  );
  const amountField = useKeypadText(MONEY_FORMAT);
  const tareField = useKeypadText(WEIGHT_FORMAT);
  const fieldsByMode = { weight: quantityField, unit: quantityField, amount: amountField, tare: tareField };
  const tare = parseQuantity(tareField.text) ?? 0;
  const result =
    mode === 'amount' ? parseAmountAsWeight(amountField.text, price) : parseNetQuantity(quantityField.text, tare);
  return { mode, setMode, field: fieldsByMode[mode], tare, result };
}

import { useState } from 'react';

import type { Payment } from '@/features/sales/repositories/saleRepository';
import { type KeypadText, useKeypadText } from '@/shared/hooks/useKeypadText';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { type Halalas, parseMoney } from '@/shared/utils/money';

import { computeSettlement, type PaymentMode, type Settlement } from '../services/settlement';

export interface PaymentEntryState {
  total: Halalas;
  cashField: KeypadText;
  splitFields: Record<Payment['method'], KeypadText>;
  cardReference: string;
  setCardReference: (text: string) => void;
  settlement: Settlement;
}

/** Each mode keeps its own amounts, so switching between them loses nothing. Blank cash means the exact total. */
export function usePaymentEntry(total: Halalas, mode: PaymentMode): PaymentEntryState {
  const cashField = useKeypadText(MONEY_FORMAT);
  const splitFields = { cash: useKeypadText(MONEY_FORMAT), card: useKeypadText(MONEY_FORMAT) };
  const [cardReference, setCardReference] = useState('');
  const amountsByMode = {
    cash: { tendered: parseMoney(cashField.text) ?? total, cardAmount: 0 },
    card: { tendered: 0, cardAmount: total },
    split: { tendered: parseMoney(splitFields.cash.text) ?? 0, cardAmount: parseMoney(splitFields.card.text) ?? 0 },
  };
  const settlement = computeSettlement(total, { ...amountsByMode[mode], cardReference });
  return { total, cashField, splitFields, cardReference, setCardReference, settlement };
}

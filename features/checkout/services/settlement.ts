import type { Payment } from '@/features/sales/repositories/saleRepository';
import { normalizeDigits } from '@/shared/utils/decimal';
import type { Halalas } from '@/shared/utils/money';
import { cleanText } from '@/shared/utils/text';

export type PaymentMode = Payment['method'] | 'split';

export interface PaymentEntry {
  /** The cash that the customer hands over, including what returns as change. */
  tendered: Halalas;
  cardAmount: Halalas;
  cardReference: string;
}

export interface Settlement {
  remaining: Halalas;
  change: Halalas;
  errorKey?: 'checkout.errors.cardTooLarge' | 'checkout.errors.cashNotNeeded';
  /** Set only when the entry settles the total exactly. */
  payments?: Payment[];
}

const NOTE_VALUES: Halalas[] = [5_00, 10_00, 50_00, 100_00, 500_00];
const MAX_SUGGESTIONS = 4;

export function computeSettlement(total: Halalas, entry: PaymentEntry): Settlement {
  const { tendered, cardAmount } = entry;
  const cashDue = total - cardAmount;
  if (cashDue < 0) return { remaining: 0, change: 0, errorKey: 'checkout.errors.cardTooLarge' };
  if (cashDue === 0 && cardAmount > 0 && tendered > 0) {
    return { remaining: 0, change: 0, errorKey: 'checkout.errors.cashNotNeeded' };
  }
  if (tendered < cashDue) return { remaining: cashDue - tendered, change: 0 };
  return { remaining: 0, change: tendered - cashDue, payments: buildPayments(cashDue, entry) };
}

/** The next multiples of the common notes above `total`, in ascending order. */
export function suggestCashAmounts(total: Halalas): Halalas[] {
  const amounts = new Set(NOTE_VALUES.map(note => Math.ceil(total / note) * note));
  return [...amounts].filter(amount => amount > total).slice(0, MAX_SUGGESTIONS);
}

function buildPayments(cashDue: Halalas, { tendered, cardAmount, cardReference }: PaymentEntry): Payment[] {
  const cash: Payment = { method: 'cash', amount: cashDue, tendered, cardReference: null };
  const card: Payment = {
    method: 'card',
    amount: cardAmount,
    tendered: null,
    cardReference: cleanText(normalizeDigits(cardReference)) || null,
  };
  if (cardAmount === 0) return [cash];
  return cashDue === 0 ? [card] : [cash, card];
}

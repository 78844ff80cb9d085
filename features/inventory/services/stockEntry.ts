/** The limits that counts, waste and transfers share with the server. */
import { RuleError } from '@/shared/utils/errors';
import type { NumberFormat } from '@/shared/utils/keypadInput';
import { QUANTITY_SCALE, type SellMode, type Thousandths } from '@/shared/utils/quantity';

const WHOLE_DIGIT_COUNT = 5;
const MAX_ENTERED_QUANTITY: Thousandths = 10 ** WHOLE_DIGIT_COUNT * QUANTITY_SCALE - 1;

export const MAX_RECORD_LINES = 500;
export const ENTRY_FORMATS: Record<SellMode, NumberFormat> = {
  weight: { wholeDigits: WHOLE_DIGIT_COUNT, fractionDigits: 3 },
  unit: { wholeDigits: WHOLE_DIGIT_COUNT, fractionDigits: 0 },
};

export interface StockEntry {
  productId: string;
  quantity: Thousandths;
}

export function checkQuantity(quantity: Thousandths, minimum: Thousandths = 1): void {
  if (Number.isInteger(quantity) && quantity >= minimum && quantity <= MAX_ENTERED_QUANTITY) return;
  throw new RuleError(
    'inventory.errors.quantityOutOfRange',
    `Expected an integer from ${minimum} to ${MAX_ENTERED_QUANTITY}, found quantity=${quantity}`
  );
}

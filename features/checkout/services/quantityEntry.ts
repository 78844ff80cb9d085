import { convertAmountToWeight, type LineQuantity } from '@/features/sales/services/cartLines';
import { type Halalas, parseMoney } from '@/shared/utils/money';
import { parseQuantity, QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

/** A retail weighing this heavy is more often grams typed as kilograms. */
const MIN_IMPLAUSIBLE_WEIGHT: Thousandths = 25_000;

/** The quantity is 0 when `text` is blank or does not exceed `tare`. */
export function parseNetQuantity(text: string, tare: Thousandths): LineQuantity {
  return { quantity: Math.max(0, (parseQuantity(text) ?? 0) - tare) };
}

export function parseAmountAsWeight(text: string, unitPrice: Halalas): LineQuantity {
  return convertAmountToWeight(unitPrice, parseMoney(text) ?? 0);
}

export function isImplausibleWeight(weight: Thousandths): boolean {
  return weight >= MIN_IMPLAUSIBLE_WEIGHT;
}

/** Reads a whole number of kilograms as grams: "125" gives 0.125 kg. Returns undefined for other text. */
export function reinterpretAsGrams(text: string): Thousandths | undefined {
  const weight = parseQuantity(text);
  return weight && !text.includes('.') ? weight / QUANTITY_SCALE : undefined;
}

/** The state of the keypad form for one purchase line. */
import { multiplyByRatio } from '@/shared/utils/decimal';
import { applyKey, type KeypadKey, MONEY_FORMAT, type NumberFormat, UNIT_FORMAT } from '@/shared/utils/keypadInput';
import { encodeMoney, parseMoney } from '@/shared/utils/money';
import {
  formatQuantity,
  MAX_QUANTITY,
  parseQuantity,
  QUANTITY_SCALE,
  type SellMode,
  type Thousandths,
} from '@/shared/utils/quantity';

import type { LineValues } from './purchaseAmounts';

export type LineField = keyof LineValues;

export const MAX_CARTON_COUNT = 9999;
const QUANTITY_FORMATS: Record<SellMode, NumberFormat> = {
  weight: { wholeDigits: 5, fractionDigits: 3 },
  unit: { wholeDigits: 5, fractionDigits: 0 },
};

export interface LineEntry {
  sellMode: SellMode;
  /** The line that is being edited, or else the product's last received line. It supplies the defaults. */
  template: LineValues | undefined;
  isNewLine: boolean;
  isByCarton: boolean;
  activeField: LineField;
  /** Whether the next digit replaces the active field's text instead of extending it. */
  isReplacing: boolean;
  typedTexts: Partial<Record<LineField, string>>;
}

export function createLineEntry(
  options: Pick<LineEntry, 'sellMode' | 'template' | 'isNewLine'>,
  isByCarton = Boolean(options.template?.cartonCount)
): LineEntry {
  return {
    ...options,
    isByCarton,
    activeField: isByCarton ? 'cartonCount' : 'quantity',
    isReplacing: true,
    typedTexts: {},
  };
}

export function listFields({ isByCarton }: LineEntry): LineField[] {
  return isByCarton ? ['cartonCount', 'price', 'quantity'] : ['quantity', 'price'];
}

export function selectField(entry: LineEntry, activeField: LineField): LineEntry {
  return { ...entry, activeField, isReplacing: true };
}

export function selectNextField(entry: LineEntry): LineEntry {
  const fields = listFields(entry);
  return selectField(entry, fields[(fields.indexOf(entry.activeField) + 1) % fields.length] ?? entry.activeField);
}

export function getActiveFormat({ activeField, sellMode }: LineEntry): NumberFormat {
  return { cartonCount: UNIT_FORMAT, price: MONEY_FORMAT, quantity: QUANTITY_FORMATS[sellMode] }[activeField];
}

export function applyEntryKey(entry: LineEntry, key: KeypadKey): LineEntry {
  const previousText = entry.isReplacing && key !== 'backspace' ? '' : getFieldText(entry, entry.activeField);
  const text = applyKey(previousText, key, getActiveFormat(entry));
  return { ...entry, isReplacing: false, typedTexts: { ...entry.typedTexts, [entry.activeField]: text } };
}

export function getFieldText(entry: LineEntry, field: LineField): string {
  return entry.typedTexts[field] ?? getDefaultText(entry, field);
}

/** Returns null until the entry has a carton count or a quantity. Price and net weight can follow later. */
export function parseLineEntry(entry: LineEntry): LineValues | null {
  const cartonCount = entry.isByCarton ? Number(getFieldText(entry, 'cartonCount')) : null;
  const quantity = parseQuantity(getFieldText(entry, 'quantity')) ?? 0;
  return (cartonCount ?? quantity) === 0
    ? null
    : { cartonCount, quantity, price: parseMoney(getFieldText(entry, 'price')) };
}

/** Returns what to keep of an entry that is dismissed unsaved. The last purchase's price is only a proposal. */
export function parseDismissedEntry(entry: LineEntry): LineValues | null {
  if (Object.keys(entry.typedTexts).length === 0) return null;
  return parseLineEntry(entry.isNewLine ? { ...entry, typedTexts: { price: '', ...entry.typedTexts } } : entry);
}

/** Returns the content of `cartonCount` cartons that are as full as those of `template`. */
export function estimateCartonContent(cartonCount: number, template: LineValues, sellMode: SellMode): Thousandths {
  const step = sellMode === 'unit' ? QUANTITY_SCALE : 1;
  const stepCount = multiplyByRatio(template.quantity, cartonCount, (template.cartonCount ?? 1) * step);
  return Math.min(stepCount * step, MAX_QUANTITY);
}

function getDefaultText(entry: LineEntry, field: LineField): string {
  const { template, isNewLine, isByCarton, sellMode } = entry;
  if (!template || isByCarton !== (template.cartonCount !== null)) return '';
  if (field === 'price') return template.price === null ? '' : encodeMoney(template.price);
  if (field === 'cartonCount') return isNewLine ? '' : String(template.cartonCount);
  if (!isByCarton) return isNewLine ? '' : formatQuantity(template.quantity, sellMode);
  const content = estimateCartonContent(Number(getFieldText(entry, 'cartonCount')), template, sellMode);
  return content === 0 ? '' : formatQuantity(content, sellMode);
}

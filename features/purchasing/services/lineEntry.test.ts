import type { KeypadKey } from '@/shared/utils/keypadInput';

import {
  applyEntryKey,
  createLineEntry,
  estimateCartonContent,
  type LineEntry,
  parseDismissedEntry,
  parseLineEntry,
  selectNextField,
} from './lineEntry';

const CARTON_LINE = { cartonCount: 10, price: 18_00, quantity: 68_400 };
const REPEAT_ENTRY = createLineEntry({ sellMode: 'weight', template: CARTON_LINE, isNewLine: true });

/** Types each of `texts` into consecutive fields. */
function typeTexts(initialEntry: LineEntry, ...texts: string[]): LineEntry {
  return texts.reduce(
    (entry, text) => selectNextField(([...text] as KeypadKey[]).reduce(applyEntryKey, entry)),
    initialEntry
  );
}

test('a carton count alone completes a line from the last price and carton weight', () => {
  expect(parseLineEntry(typeTexts(REPEAT_ENTRY, '5'))).toEqual({ cartonCount: 5, price: 18_00, quantity: 34_200 });
});

test('a typed net weight is kept when the carton count changes', () => {
  expect(parseLineEntry(typeTexts(REPEAT_ENTRY, '5', '', '33.1', '6'))).toMatchObject({
    cartonCount: 6,
    quantity: 33_100,
  });
});

test('a carton price is not proposed as a price per kg', () => {
  expect(parseLineEntry(typeTexts(createLineEntry(REPEAT_ENTRY, false), '5'))).toEqual({
    cartonCount: null,
    price: null,
    quantity: 5000,
  });
});

test('an entry without a quantity has no line', () => {
  expect(parseLineEntry(typeTexts(REPEAT_ENTRY, '0'))).toBeNull();
});

test('a unit product accepts no fraction', () => {
  const entry = createLineEntry({ sellMode: 'unit', template: undefined, isNewLine: true });
  expect(parseLineEntry(typeTexts(entry, '1.5'))?.quantity).toBe(15_000);
});

test('the estimated content of a unit product is a whole number', () => {
  expect(estimateCartonContent(1, { cartonCount: 3, quantity: 50_000, price: null }, 'unit')).toBe(17_000);
});

test('a dismissed entry keeps the typed count but not the proposed price', () => {
  expect(parseDismissedEntry(typeTexts(REPEAT_ENTRY, '5'))).toMatchObject({ cartonCount: 5, price: null });
});

test('a dismissed edit keeps the price of its line', () => {
  expect(parseDismissedEntry(typeTexts({ ...REPEAT_ENTRY, isNewLine: false }, '5'))?.price).toBe(18_00);
});

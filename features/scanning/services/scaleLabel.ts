import type { Schemas } from '@/shared/api/types';

export type LabelLayout = Schemas['LabelLayout'];

export interface ScaleLabel {
  layout: LabelLayout;
  plu: string;
  /** Grams or halalas, according to the layout. */
  value: number;
}

export interface LabelSegment {
  name: 'prefix' | 'plu' | 'unused' | LabelLayout['value_type'] | 'checkDigit';
  digits: string;
}

export const LABEL_PREFIXES = ['20', '21', '22', '23', '24', '25', '26', '27', '28', '29'];
export const PLU_LENGTHS = [4, 5];
const VALUE_LENGTHS = [4, 5, 6];
const LABEL_PATTERN = /^2\d{12}$/;
const PLU_START_INDEX = 2;
const CHECK_DIGIT_INDEX = 12;

/** A prefix that the store has not configured has a 5-digit PLU and a 5-digit weight. */
export function getLayout(layouts: readonly LabelLayout[], prefix: string): LabelLayout {
  return (
    layouts.find(layout => layout.prefix === prefix) ?? { prefix, value_type: 'weight', plu_length: 5, value_length: 5 }
  );
}

/** Returns `layouts` with `layout` set for its prefix. A default layout is not stored. */
export function replaceLayout(layouts: readonly LabelLayout[], layout: LabelLayout): LabelLayout[] {
  const fitted = { ...layout, value_length: Math.min(layout.value_length, getMaxValueLength(layout.plu_length)) };
  return LABEL_PREFIXES.map(prefix => getLayout([fitted, ...layouts], prefix)).filter(
    candidate => !areLayoutsEqual([candidate], [])
  );
}

export function areLayoutsEqual(first: readonly LabelLayout[], second: readonly LabelLayout[]): boolean {
  const fields = ['value_type', 'plu_length', 'value_length'] as const;
  return LABEL_PREFIXES.every(prefix =>
    fields.every(field => getLayout(first, prefix)[field] === getLayout(second, prefix)[field])
  );
}

export function listValueLengths(pluLength: number): number[] {
  return VALUE_LENGTHS.filter(length => length <= getMaxValueLength(pluLength));
}

/** Returns undefined unless `code` has the form of a label. The scanner has already verified the check digit. */
export function parseScaleLabel(code: string, layouts: readonly LabelLayout[]): ScaleLabel | undefined {
  if (!LABEL_PATTERN.test(code)) return undefined;
  const layout = getLayout(layouts, code.slice(0, PLU_START_INDEX));
  const { plu, value } = sliceFields(code, layout);
  return { layout, plu, value: Number(value) };
}

export function splitLabel(code: string, layout: LabelLayout): LabelSegment[] {
  const { plu, unused, value } = sliceFields(code, layout);
  const segments: LabelSegment[] = [
    { name: 'prefix', digits: layout.prefix },
    { name: 'plu', digits: plu },
    { name: 'unused', digits: unused },
    { name: layout.value_type, digits: value },
    { name: 'checkDigit', digits: code.slice(CHECK_DIGIT_INDEX) },
  ];
  return segments.filter(segment => segment.digits !== '');
}

function sliceFields(code: string, layout: LabelLayout): Record<'plu' | 'unused' | 'value', string> {
  const pluEndIndex = PLU_START_INDEX + layout.plu_length;
  const valueStartIndex = CHECK_DIGIT_INDEX - layout.value_length;
  return {
    plu: code.slice(PLU_START_INDEX, pluEndIndex),
    unused: code.slice(pluEndIndex, valueStartIndex),
    value: code.slice(valueStartIndex, CHECK_DIGIT_INDEX),
  };
}

function getMaxValueLength(pluLength: number): number {
  return CHECK_DIGIT_INDEX - PLU_START_INDEX - pluLength;
}

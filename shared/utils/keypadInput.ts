export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'backspace';

export interface NumberFormat {
  wholeDigits: number;
  fractionDigits: number;
}

export const MONEY_FORMAT: NumberFormat = { wholeDigits: 6, fractionDigits: 2 };
export const WEIGHT_FORMAT: NumberFormat = { wholeDigits: 3, fractionDigits: 3 };
export const UNIT_FORMAT: NumberFormat = { wholeDigits: 4, fractionDigits: 0 };

/** Returns `text` after a key press. A key that `format` has no room for changes nothing. */
export function applyKey(text: string, key: KeypadKey, format: NumberFormat): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return format.fractionDigits === 0 || text.includes('.') ? text : `${text || '0'}.`;
  const nextText = text === '0' ? key : text + key;
  const [whole = '', fraction = ''] = nextText.split('.');
  return whole.length <= format.wholeDigits && fraction.length <= format.fractionDigits ? nextText : text;
}

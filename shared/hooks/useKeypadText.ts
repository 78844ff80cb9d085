import { useState } from 'react';

import { applyKey, type KeypadKey, type NumberFormat } from '../utils/keypadInput';

export interface KeypadText {
  text: string;
  pressKey: (key: KeypadKey) => void;
  /** Shows a value that the next digit replaces instead of extending. */
  presetText: (text: string) => void;
}

export function useKeypadText(format: NumberFormat, initialText = ''): KeypadText {
  const [entry, setEntry] = useState({ text: initialText, isPreset: true });
  return {
    text: entry.text,
    pressKey: key =>
      setEntry(({ text, isPreset }) => ({
        text: applyKey(isPreset && key !== 'backspace' ? '' : text, key, format),
        isPreset: false,
      })),
    presetText: text => setEntry({ text, isPreset: true }),
  };
}

import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputInstance } from 'react-native';

import { sizes } from '@/shared/theme/tokens';

import { ScanBuffer } from '../services/ScanBuffer';

/** No event reports that some other input has released the focus. */
const FOCUS_POLL_INTERVAL_MS = 100;
/** Ends a code that has no Enter suffix. It is longer than a Bluetooth stall in the middle of a code. */
const IDLE_TIMEOUT_MS = 1000;

/** An invisible input for keyboard-type scanners. It holds the focus whenever no other input does. */
export function ScannerInput({ onScan }: { onScan: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [buffer] = useState(() => new ScanBuffer());

  const acquireFocus = useCallback(() => {
    if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
  }, []);

  useEffect(() => {
    acquireFocus();
    const pollTimer = setInterval(acquireFocus, FOCUS_POLL_INTERVAL_MS);
    return () => {
      clearInterval(pollTimer);
      clearTimeout(idleTimer.current);
    };
  }, [acquireFocus]);

  function submitText(text: string): void {
    clearTimeout(idleTimer.current);
    const code = buffer.getPendingText(text).trim();
    buffer.consumeText(text);
    inputRef.current?.clear();
    if (code !== '') onScan(code);
  }

  function handleChange(text: string): void {
    buffer.recordChange(text);
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => submitText(text), IDLE_TIMEOUT_MS);
  }

  // Uncontrolled, because a render per keystroke cannot keep up with a scanner.
  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanning.scannerInput')}
      showSoftInputOnFocus={false}
      blurOnSubmit={false}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      caretHidden
      onChangeText={handleChange}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      // Deferred, so that an input which is taking the focus has registered first.
      onBlur={() => setTimeout(acquireFocus, 0)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of zero size.
  input: { position: 'absolute', top: 0, width: sizes.border, height: sizes.border, opacity: 0 },
});

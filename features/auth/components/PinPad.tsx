import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { LeftToRightRow } from '@/shared/components/LeftToRightRow';
import { PIN_LENGTH } from '@/shared/session/pins';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing, typography } from '@/shared/theme/tokens';
import type { KeypadKey } from '@/shared/utils/keypadInput';

interface PinPadProps {
  prompt: string;
  /** Shown until the next digit. */
  errorText?: string;
  disabled?: boolean;
  /** Called at the last digit, which also clears the pad. */
  onComplete: (pin: string) => void;
}

export function PinPad({ prompt, errorText, disabled = false, onComplete }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');

  function pressKey(key: KeypadKey): void {
    if (disabled) return;
    const nextDigits = key === 'backspace' ? digits.slice(0, -1) : digits + key;
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) onComplete(nextDigits);
  }

  return (
    <View style={layout.stack}>
      <AppText variant="subtitle" align="center">
        {prompt}
      </AppText>
      <LeftToRightRow
        accessible
        aria-label={t('auth.pin.progress', { entered: digits.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </LeftToRightRow>
      <AppText aria-live="polite" color="error" align="center" style={styles.error}>
        {digits === '' ? errorText : undefined}
      </AppText>
      <View style={disabled && styles.disabled}>
        <Keypad hasDecimalPoint={false} onKeyPress={pressKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', gap: spacing.md },
  dot: {
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.outlineStrong,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The line is reserved, so that the keys do not move when an error appears.
  error: { minHeight: typography.body.lineHeight },
  disabled: { opacity: 0.4 },
});

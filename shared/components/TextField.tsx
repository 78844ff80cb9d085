import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, MAX_FONT_SCALE, radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorText?: string;
}

export type TextFieldProps = FieldFrameProps &
  Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> & {
    /** For e-mail addresses, phone numbers, codes and amounts, whose characters run left to right in Arabic too. */
    isLeftToRight?: boolean;
  };

/** The label above a form control, and its hint or error below. */
export function FieldFrame({ label, hint, errorText, children }: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <AppText color="textSecondary">{label}</AppText>
      {children}
      {errorText ? (
        <AppText role="alert" variant="caption" color="error">
          {errorText}
        </AppText>
      ) : null}
      {hint && !errorText ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function TextField({ label, hint, errorText, isLeftToRight = false, ...props }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(errorText)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, !props.multiline && styles.singleLine, props.editable === false && styles.readOnly]}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, isLeftToRight && styles.leftToRight]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  input: { backgroundColor: colors.surface },
  readOnly: { backgroundColor: colors.surfaceMuted },
  singleLine: { height: sizes.touchTarget },
  outline: { borderRadius: radius.sm },
  content: { textAlign: 'start' },
  leftToRight: { writingDirection: 'ltr' },
});

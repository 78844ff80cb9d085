import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, spacing, typography } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        Boolean(props.numberOfLines) && styles.truncated,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Truncated text is clipped to its box, and the dots of a final ي reach below the line.
  truncated: { paddingBottom: spacing.xs, marginBottom: -spacing.xs },
});

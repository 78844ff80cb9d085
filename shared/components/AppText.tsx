import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, spacing, typography } from '../theme/tokens';

const MIN_FONT_SCALE = 0.7;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** One line, in a smaller font before it is truncated. */
  shrinksToFit?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  shrinksToFit = false,
  numberOfLines = shrinksToFit ? 1 : undefined,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={numberOfLines}
      adjustsFontSizeToFit={shrinksToFit}
      minimumFontScale={MIN_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        Boolean(numberOfLines) && styles.truncated,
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

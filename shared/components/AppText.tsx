import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '../theme/tokens';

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
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

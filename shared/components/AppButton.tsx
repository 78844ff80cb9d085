import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { layout } from '../theme/layout';
import { type ColorName, colors, radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  card: { background: 'card', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  danger: { background: 'errorContainer', foreground: 'error' },
  text: { foreground: 'primary' },
} satisfies Record<string, ButtonColors>;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shown at the far end, such as the amount that the button adds. */
  detail?: string;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  isLoading = false,
  disabled = false,
  style,
}: AppButtonProps): ReactNode {
  const enabledColors: ButtonColors = VARIANTS[variant];
  const background = enabledColors.background && (disabled ? 'outline' : enabledColors.background);
  const foreground = disabled ? 'textSecondary' : enabledColors.foreground;
  const isProminent = variant === 'primary' || variant === 'card';
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        layout.row,
        styles.button,
        isProminent && styles.prominent,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isProminent ? 'subtitle' : 'bodyStrong'}
        color={foreground}
        align={detail ? 'start' : 'center'}
        style={detail ? layout.fill : styles.label}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="subtitle" color={foreground}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    justifyContent: 'center',
  },
  prominent: { minHeight: sizes.largeTouchTarget },
  label: { flexShrink: 1 },
});

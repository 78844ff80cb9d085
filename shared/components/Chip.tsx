import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 44;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set on every chip of a single-choice group, which gives them the radio role. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, isSelected, icon, accessibilityLabel = label, style }: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={[layout.row, styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={color} size={sizes.smallIcon} />}
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color} shrinksToFit style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways from edge to edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, padding: spacing.sm },
});

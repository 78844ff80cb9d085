import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing } from '../theme/tokens';
import { forceLeftToRight } from '../utils/text';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface KeypadFieldProps {
  label: string;
  text: string;
  placeholder?: string;
  /** With several fields, marks the one that the keypad edits. */
  isActive?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the value that a Keypad edits. */
export function KeypadField({
  label,
  text,
  placeholder = '0.00',
  isActive = true,
  onPress,
  style,
}: KeypadFieldProps): ReactNode {
  const props = {
    'aria-label': `${label}: ${text || placeholder}`,
    style: [layout.row, styles.field, isActive && styles.active, style],
  };
  const content = (
    <>
      <AppText style={layout.fill}>{label}</AppText>
      <AppText variant="title" color={text ? 'text' : 'textSecondary'}>
        {forceLeftToRight(text || placeholder)}
      </AppText>
    </>
  );
  if (onPress)
    return (
      <Touchable {...props} aria-selected={isActive} onPress={onPress}>
        {content}
      </Touchable>
    );
  return (
    <View accessible {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
});

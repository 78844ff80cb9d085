import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role, and a ripple clipped to the control's corners. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless role="button" onPress={() => void onPress()} style={[styles.clipped, style]} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});

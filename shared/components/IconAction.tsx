import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { type ColorName, colors, radius, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isTonal?: boolean;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  isTonal = false,
  color = isTonal ? 'onPrimaryContainer' : 'text',
  disabled,
}: IconActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centered, styles.action, isTonal && styles.tonal]}
    >
      <Icon name={icon} color={disabled ? 'outlineStrong' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.md },
  tonal: { backgroundColor: colors.primaryContainer },
});

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { I18nManager, StyleSheet } from 'react-native';

import { type ColorName, colors, sizes } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const DIRECTIONAL_NAME_PATTERN = /left|right|logout|undo/;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

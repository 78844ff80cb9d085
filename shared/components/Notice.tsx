import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing, type Tone, tones } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  /** Nothing is rendered without it. */
  text: string | undefined;
  tone: Tone;
  icon?: IconName;
  /** Spans the screen, with square corners. */
  isBanner?: boolean;
  onPress?: () => void;
}

export function Notice({ text, tone, icon = ICONS[tone], isBanner = false, onPress }: NoticeProps): ReactNode {
  if (!text) return null;
  const { background, foreground } = tones[tone];
  const style = [layout.row, styles.notice, !isBanner && styles.rounded, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} size={sizes.smallIcon} />
      <AppText color={foreground} style={layout.fill}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-right" color={foreground} size={sizes.smallIcon} />}
    </>
  );
  if (onPress)
    return (
      <Touchable aria-label={text} onPress={onPress} style={[style, styles.pressable]}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  rounded: { borderRadius: radius.sm },
  pressable: { minHeight: sizes.touchTarget },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { type ColorName, colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  value?: string;
  valueColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  descriptionColor = 'textSecondary',
  value,
  valueColor,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color="primary" /> : leading}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="bodyStrong" color={valueColor}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="textSecondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={[title, description, value].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
});

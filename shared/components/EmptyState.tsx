import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { colors, sizes, spacing, type Tone, tones } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'success', children }: EmptyStateProps): ReactNode {
  const { background, foreground } = tones[tone];
  return (
    <View style={[layout.centered, layout.contentColumn, styles.container]}>
      <View style={[layout.centered, styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={sizes.largeIcon} color={foreground} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
  circle: {
    width: 2 * sizes.largeIcon,
    height: 2 * sizes.largeIcon,
    borderRadius: sizes.largeIcon,
    marginBottom: spacing.sm,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});

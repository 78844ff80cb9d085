import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '../theme/tokens';
import { AppText } from './AppText';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { type ColorName, colors, radius, spacing } from '@/shared/theme/tokens';

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of key figures, which wraps when an amount or the font is large. */
export function FigureTiles({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="subtitle" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '25%',
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});

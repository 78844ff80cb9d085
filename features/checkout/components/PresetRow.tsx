import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { spacing } from '@/shared/theme/tokens';

export type Preset = Omit<ComponentProps<typeof Chip>, 'style'>;

/** One line of chips that share the width of a keypad. */
export function PresetRow({ presets }: { presets: Preset[] }): ReactNode {
  return (
    <View style={styles.row}>
      {presets.map((preset, index) => (
        <Chip key={index} style={styles.chip} {...preset} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

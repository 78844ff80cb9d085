import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/shared/components/ListRow';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing } from '@/shared/theme/tokens';

/** A pressable ListRow with controls beside it. Controls inside it would be hidden from screen readers. */
export function ActionRow({
  children,
  ...rowProps
}: ComponentProps<typeof ListRow> & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <ListRow {...rowProps} trailing={null} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
});

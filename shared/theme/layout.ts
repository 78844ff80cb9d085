import { StyleSheet } from 'react-native';

import { sizes, spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  contentColumn: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});

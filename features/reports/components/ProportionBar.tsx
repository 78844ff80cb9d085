import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummaryRow } from '@/shared/components/SummaryRow';
import { type ColorName, colors, radius, sizes, spacing } from '@/shared/theme/tokens';

interface Segment {
  value: number;
  color: ColorName;
}

/** Divides a bar among the segments whose value is positive. */
export function ProportionBar({ segments }: { segments: Segment[] }): ReactNode {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <View aria-hidden style={[styles.bar, visibleSegments.length === 0 && styles.emptyBar]}>
      {visibleSegments.map(({ value, color }) => (
        <View key={color} style={[styles.bar, { flexGrow: value, backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

interface BarRowProps extends Segment {
  label: string;
  valueText: string;
  maxValue: number;
}

/** A labelled figure over a bar that `maxValue` would fill. */
export function BarRow({ label, valueText, value, maxValue, color }: BarRowProps): ReactNode {
  const remainder: Segment = { value: maxValue - value, color: 'surfaceMuted' };
  return (
    <View style={styles.row}>
      <SummaryRow label={label} value={valueText} valueColor={value < 0 ? 'error' : 'text'} />
      <ProportionBar segments={[{ value, color }, remainder]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: spacing.sm, gap: sizes.activeBorder, borderRadius: radius.sm },
  emptyBar: { backgroundColor: colors.surfaceMuted },
  row: { gap: spacing.xs },
});

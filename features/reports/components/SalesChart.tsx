import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { LeftToRightRow } from '@/shared/components/LeftToRightRow';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { decodeInstant, formatDate, formatTime, HOUR_MS } from '@/shared/utils/dates';
import { decodeMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { formatAmount, formatDayWithWeekday, formatMonth, joinDetails } from '../services/formatting';
import { splitDate } from '../services/periods';

const CHART_HEIGHT = 96;
const MAX_AXIS_LABEL_COUNT = 7;

type Interval = Schemas['ChartInterval'];
type Point = Schemas['ChartPoint'];

/** A bar chart whose caption describes the pressed bar, or the highest one. */
export function SalesChart({ chart: { interval, points } }: { chart: Schemas['SalesChart'] }): ReactNode {
  const { t } = useTranslation();
  const [pressedStart, setPressedStart] = useState<string>();
  const amounts = points.map(point => decodeMoney(point.net_sales));
  const maxAmount = Math.max(...amounts);
  const selectedPoint = points.find(point => point.starts_at === pressedStart) ?? points[amounts.indexOf(maxAmount)];
  if (!selectedPoint) return null;
  const labelStep = Math.ceil(points.length / MAX_AXIS_LABEL_COUNT);
  const getBarHeight = (point: Point) =>
    Math.max(sizes.activeBorder, (CHART_HEIGHT * decodeMoney(point.net_sales)) / Math.max(1, maxAmount));
  return (
    <View>
      <LeftToRightRow>
        {points.map(point => (
          <Pressable
            key={point.starts_at}
            role="button"
            aria-label={describePoint(t, interval, point)}
            onPress={() => setPressedStart(point.starts_at)}
            style={styles.column}
          >
            <View
              style={[styles.bar, point === selectedPoint && styles.selectedBar, { height: getBarHeight(point) }]}
            />
          </Pressable>
        ))}
      </LeftToRightRow>
      <LeftToRightRow aria-hidden>
        {points.map((point, index) => (
          <View key={point.starts_at} style={styles.tick}>
            {index % labelStep === 0 && (
              <View style={styles.tickLabel}>
                <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
                  {formatAxisLabel(interval, point)}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </LeftToRightRow>
      <AppText variant="caption" color="onPrimaryContainer" align="center" style={styles.caption}>
        {describePoint(t, interval, selectedPoint)}
      </AppText>
    </View>
  );
}

function formatAxisLabel(interval: Interval, point: Point): string {
  const instant = decodeInstant(point.starts_at);
  const { day, monthIndex } = splitDate(formatDate(instant));
  return { hour: formatTime(instant).slice(0, 2), day: String(day), month: String(monthIndex + 1) }[interval];
}

function describePoint(t: TFunction, interval: Interval, point: Point): string {
  const instant = decodeInstant(point.starts_at);
  const names = {
    hour: forceLeftToRight(`${formatTime(instant)}–${formatTime(instant + HOUR_MS)}`),
    day: formatDayWithWeekday(t, formatDate(instant)),
    month: formatMonth(t, formatDate(instant)),
  };
  return joinDetails(
    t,
    names[interval],
    formatAmount(point.net_sales),
    t('reports.invoiceCount', { count: point.invoice_count })
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '80%',
    maxWidth: sizes.touchTarget,
    borderTopStartRadius: radius.sm / 2,
    borderTopEndRadius: radius.sm / 2,
    backgroundColor: colors.primaryMuted,
  },
  selectedBar: { backgroundColor: colors.primary },
  tick: { flex: 1, alignItems: 'center' },
  tickLabel: { width: spacing.xl },
  caption: { marginTop: spacing.xs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { layout } from '@/shared/theme/layout';
import { colors, radius, spacing, tones } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

import { type CashCount, computeCashDifference } from '../services/closeShift';

export const COUNT_TONES = { exact: 'success', short: 'error', over: 'warning' } as const;

export function classifyCashCount(count: CashCount): keyof typeof COUNT_TONES {
  const difference = computeCashDifference(count);
  if (difference === 0) return 'exact';
  return difference < 0 ? 'short' : 'over';
}

export function CashDifference({ count }: { count: CashCount }): ReactNode {
  const { t } = useTranslation();
  const outcome = classifyCashCount(count);
  const { background, foreground } = tones[COUNT_TONES[outcome]];
  const label = t(`shifts.outcomes.${outcome}`);
  const amount = formatMoney(computeCashDifference(count));
  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      style={[layout.row, styles.panel, { backgroundColor: colors[background] }]}
    >
      <AppText variant="subtitle" color={foreground} style={layout.fill}>
        {label}
      </AppText>
      <AppText variant="headline" color={foreground}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radius.md },
});

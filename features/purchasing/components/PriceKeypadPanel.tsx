import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Keypad } from '@/shared/components/Keypad';
import { useIsWideLayout } from '@/shared/hooks/useIsWideLayout';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import type { PriceEntry } from '../hooks/usePriceEntry';
import type { PriceSuggestion } from '../services/priceList';

const SIDE_PANEL_WIDTH = 380;

interface PriceKeypadPanelProps {
  entry: PriceEntry;
  suggestion: PriceSuggestion | undefined;
  submitLabel: string;
  onSubmit: () => void;
}

export function PriceKeypadPanel({ entry, suggestion, submitLabel, onSubmit }: PriceKeypadPanelProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.panel, isWide ? styles.side : styles.bottom]}>
      <View style={styles.suggestion}>
        {suggestion ? (
          <Chip
            icon="lightbulb-on-outline"
            label={t('purchasing.prices.suggestion', {
              price: formatMoney(suggestion.price),
              margin: forceLeftToRight(`${suggestion.marginPercent}%`),
            })}
            onPress={() => entry.presetPrice(suggestion.price)}
          />
        ) : (
          <AppText color="textSecondary">{t('purchasing.prices.hint')}</AppText>
        )}
      </View>
      <Keypad onKeyPress={entry.pressKey} />
      <View style={layout.row}>
        <AppButton
          variant="tonal"
          label={t('purchasing.prices.next')}
          onPress={entry.selectNextItem}
          style={styles.button}
        />
        <AppButton label={submitLabel} onPress={onSubmit} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  bottom: {
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    borderTopWidth: sizes.activeBorder,
    borderColor: colors.outline,
  },
  side: {
    width: SIDE_PANEL_WIDTH,
    justifyContent: 'flex-end',
    borderStartWidth: sizes.border,
    borderColor: colors.outline,
  },
  // A constant height keeps the keys in place from one item to the next.
  suggestion: { minHeight: sizes.touchTarget, alignItems: 'flex-start', justifyContent: 'center' },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});

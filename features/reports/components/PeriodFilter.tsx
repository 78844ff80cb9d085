import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useServices } from '@/shared/context/useServices';
import { spacing } from '@/shared/theme/tokens';

import { formatDateRange } from '../services/formatting';
import {
  countDays,
  type DateRange,
  MAX_DAY_COUNT,
  type Period,
  PERIOD_PRESETS,
  resolvePeriod,
} from '../services/periods';
import { getCurrentBusinessDate } from '../services/reportApi';

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({ period, onChange }: PeriodFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCustom = typeof period === 'object';
  return (
    <View>
      <ChipBar>
        {PERIOD_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`reports.periods.${preset}`)}
            isSelected={period === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip label={t('reports.periods.custom')} isSelected={isCustom} onPress={() => setIsOpen(true)} />
      </ChipBar>
      {isCustom && (
        <AppText color="textSecondary" style={styles.range}>
          {formatDateRange(t, period.startDate, period.endDate)}
        </AppText>
      )}
      {isOpen && <DateRangeSheet period={period} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function DateRangeSheet({ period, onChange, onClose }: PeriodFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const context = useServices();
  const { DatePicker } = context.platform.views;
  const today = getCurrentBusinessDate(context);
  const [range, setRange] = useState<DateRange>(() => resolvePeriod(period, today));
  const dayCount = countDays(range);
  const isReversed = dayCount < 1;
  const isTooLong = dayCount > MAX_DAY_COUNT;

  function applyRange(): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('reports.dateRange.title')}
      </AppText>
      {(['startDate', 'endDate'] as const).map(field => (
        <DatePicker
          key={field}
          label={t(`reports.dateRange.${field}`)}
          date={range[field]}
          maximumDate={today}
          onChange={date => setRange({ ...range, [field]: date })}
        />
      ))}
      {isReversed && <Notice tone="error" text={t('reports.dateRange.reversed')} />}
      {isTooLong && <Notice tone="error" text={t('reports.dateRange.tooLong')} />}
      <AppButton label={t('reports.dateRange.apply')} disabled={isReversed || isTooLong} onPress={applyRange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  range: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

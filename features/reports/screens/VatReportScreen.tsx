import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { IconAction } from '@/shared/components/IconAction';
import { useServices } from '@/shared/context/useServices';
import { estimateServerTime } from '@/shared/database/syncState';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { addDays, formatDate } from '@/shared/utils/dates';

import { ReportContent } from '../components/ReportContent';
import { ReportFrame } from '../components/ReportFrame';
import { VatCards } from '../components/VatCards';
import { useReport } from '../hooks/useReport';
import { buildVatTable } from '../services/csvTables';
import { formatMonth, formatQuarter } from '../services/formatting';
import { getVatPeriod, VAT_PERIOD_TYPES, type VatPeriodType } from '../services/periods';
import { fetchVatReport } from '../services/reportApi';

export function VatReportScreen({ route }: ScreenProps<'VatReport'>): ReactNode {
  const { t } = useTranslation();
  const today = formatDate(estimateServerTime(useServices()));
  const [branchId, setBranchId] = useState(route.params.branchId);
  const [periodType, setPeriodType] = useState<VatPeriodType>('month');
  const [selectedDate, setSelectedDate] = useState(today);
  const period = getVatPeriod(periodType, selectedDate);
  const query = useReport('vat', fetchVatReport, { period, branchId });
  const isCurrentPeriod = period.endDate >= today;
  return (
    <ReportFrame
      title={t('reports.vat.title')}
      report={query.data}
      buildTable={report => buildVatTable(t, report)}
      branchId={branchId}
      onBranchChange={setBranchId}
    >
      <View style={layout.contentColumn}>
        <ChipBar>
          {VAT_PERIOD_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`reports.vat.periods.${type}`)}
              isSelected={type === periodType}
              onPress={() => setPeriodType(type)}
            />
          ))}
        </ChipBar>
      </View>
      <View style={[layout.row, layout.contentColumn, styles.stepper]}>
        <IconAction
          icon="chevron-left"
          label={t('reports.vat.previousPeriod')}
          onPress={() => setSelectedDate(addDays(period.startDate, -1))}
        />
        <AppText role="heading" variant="subtitle" align="center" style={layout.fill}>
          {periodType === 'month' ? formatMonth(t, selectedDate) : formatQuarter(t, selectedDate)}
        </AppText>
        <IconAction
          icon="chevron-right"
          label={t('reports.vat.nextPeriod')}
          disabled={isCurrentPeriod}
          onPress={() => setSelectedDate(addDays(period.endDate, 1))}
        />
      </View>
      <ReportContent query={query}>
        {report => <VatCards report={report} isInProgress={isCurrentPeriod} />}
      </ReportContent>
    </ReportFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm },
});

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Sheet } from '@/shared/components/Sheet';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { sumBy } from '@/shared/utils/decimal';
import { decodeMoney, formatMoney } from '@/shared/utils/money';

import {
  formatAmount,
  formatDayWithWeekday,
  formatNegatedAmount,
  getAmountColor,
  joinDetails,
} from '../services/formatting';
import { describeCashDifference, formatShiftHours } from '../services/shiftFormatting';
import { DeductionRows } from './OverviewCards';

type Shift = Schemas['ReportShift'];

export function ShiftDayCard({ day }: { day: Schemas['ShiftDay'] }): ReactNode {
  const { t } = useTranslation();
  const netSales = sumBy(day.shifts, shift => decodeMoney(shift.sales.net_sales));
  return (
    <Card isList style={styles.card}>
      <View style={[layout.row, styles.row]}>
        <AppText role="heading" variant="subtitle" style={layout.fill}>
          {formatDayWithWeekday(t, day.business_date)}
        </AppText>
        <AppText variant="subtitle">{formatMoney(netSales)}</AppText>
      </View>
      {day.shifts.map(shift => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
    </Card>
  );
}

function ShiftRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const status = describeCashDifference(t, shift);
  const amount = formatAmount(shift.sales.net_sales);
  const description = joinDetails(t, formatShiftHours(t, shift), shift.branch_name);
  return (
    <>
      <Divider />
      <Touchable
        aria-label={[shift.cashier_name, amount, status.label, description].join(', ')}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.row]}
      >
        <View style={styles.names}>
          <AppText variant="bodyStrong">{shift.cashier_name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText variant="bodyStrong">{amount}</AppText>
          <StatusBadge {...status} />
        </View>
      </Touchable>
      {isOpen && <ShiftSheet shift={shift} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sales, counted_cash, cash_difference } = shift;
  return (
    <Sheet onClose={onClose}>
      <View style={layout.centered}>
        <AppText role="heading" variant="title">
          {shift.cashier_name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(t, formatShiftHours(t, shift), shift.branch_name, shift.device_label)}
        </AppText>
      </View>
      <SummaryRow isTotal label={t('reports.fields.net_sales')} value={formatAmount(sales.net_sales)} />
      <SummaryRow label={t('reports.fields.invoice_count')} value={String(sales.invoice_count)} />
      <SummaryRow label={t('reports.fields.cash')} value={formatAmount(sales.cash)} />
      <SummaryRow label={t('reports.fields.card')} value={formatAmount(sales.card)} />
      <DeductionRows sales={sales} />
      <Divider />
      <SummaryRow label={t('reports.fields.opening_cash')} value={formatAmount(shift.opening_cash)} />
      <SummaryRow label={t('reports.fields.paid_in')} value={formatAmount(shift.paid_in)} />
      <SummaryRow label={t('reports.fields.paid_out')} value={formatNegatedAmount(shift.paid_out)} />
      <SummaryRow label={t('reports.fields.expected_cash')} value={formatAmount(shift.expected_cash)} />
      {counted_cash !== null && cash_difference !== null && (
        <>
          <SummaryRow label={t('reports.fields.counted_cash')} value={formatAmount(counted_cash)} />
          <SummaryRow
            isTotal
            label={t('reports.fields.cash_difference')}
            value={formatAmount(cash_difference)}
            valueColor={getAmountColor(cash_difference)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  names: { flex: 1, alignItems: 'flex-start' },
  figures: { alignItems: 'flex-end' },
});

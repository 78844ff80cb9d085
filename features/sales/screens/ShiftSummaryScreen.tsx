import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClosedShift } from '@/features/shifts/hooks/useShiftHistory';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import type { ScreenProps } from '@/shared/navigation/routes';

import { CashDifference } from '../components/CashDifference';
import { PrintActions } from '../components/PrintActions';
import { useShiftPrintout } from '../hooks/useShiftFigures';

export function ShiftSummaryScreen({ route }: ScreenProps<'ShiftSummary'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shift = useClosedShift(route.params.shiftId);
  const printout = useShiftPrintout(shift.id);
  return (
    <Screen title={t('shifts.summary.title')} footer={<PrintActions printout={printout} />}>
      <CashDifference count={shift.closing} />
      {printout.sections.map((rows, sectionIndex) => (
        <Card key={sectionIndex}>
          {rows.map(({ label, value, details = [], emphasis }, index) => (
            <SummaryRow
              key={index}
              label={[label[language], ...details].join(': ')}
              value={value}
              isTotal={emphasis === 'total'}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember, useMemberById } from '@/features/auth/hooks/useMember';
import { CashMovementsCard } from '@/features/shifts/components/CashMovementsCard';
import type { Shift } from '@/features/shifts/repositories/shiftRepository';
import { canUseShift } from '@/features/shifts/services/shiftAccess';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { useInvoiceCount } from '../hooks/useShiftFigures';

/** Shows no sales totals, from which the expected cash could be derived before the count. */
export function OpenShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const isUsable = canUseShift(useMember(), shift);
  const cashier = useMemberById(shift.cashierId);
  const invoiceCount = useInvoiceCount(shift.id);
  return (
    <>
      <Card>
        <SummaryRow label={t('common.roles.cashier')} value={cashier?.name ?? ''} />
        <SummaryRow label={t('shifts.openedAt')} value={formatDateTime(shift.openedAt)} />
        {isUsable ? (
          <>
            <SummaryRow label={t('shifts.openingCash')} value={formatMoney(shift.openingCash)} />
            <SummaryRow label={t('shifts.invoiceCount')} value={String(invoiceCount)} />
            <AppText variant="caption" color="textSecondary">
              {t('shifts.current.totalsHint')}
            </AppText>
          </>
        ) : (
          <Notice tone="warning" text={t('shifts.current.otherCashier')} />
        )}
      </Card>
      {isUsable && <CashMovementsCard shiftId={shift.id} />}
    </>
  );
}

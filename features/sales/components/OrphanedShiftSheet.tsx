import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { formatMoney, parseMoney } from '@/shared/utils/money';

import type { CashCount } from '../services/closeShift';
import { closeOrphanedShift } from '../services/retiredDevices';
import { CashDifference } from './CashDifference';

interface OrphanedShiftSheetProps {
  shift: Schemas['OrphanedShiftResponse'];
  onClose: () => void;
}

export function OrphanedShiftSheet({ shift, onClose }: OrphanedShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const entry = useKeypadText(MONEY_FORMAT);
  const [count, setCount] = useState<CashCount>();
  const action = useAction(context => closeOrphanedShift(context, shift.id, parseMoney(entry.text) ?? 0), {
    onSuccess: setCount,
    hasInlineError: true,
  });
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {shift.device_label}
      </AppText>
      {count ? (
        <>
          <CashDifference count={count} />
          <SummaryRow label={t('shifts.expectedCash')} value={formatMoney(count.expectedCash)} />
          <SummaryRow label={t('shifts.countedCash')} value={formatMoney(count.countedCash)} />
          <AppButton label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <KeypadField label={t('shifts.countedCash')} text={entry.text} />
          <Keypad onKeyPress={entry.pressKey} />
          <Notice tone="error" text={action.errorText} />
          <AppButton
            label={t('shifts.close.title')}
            disabled={entry.text === ''}
            isLoading={action.isPending}
            onPress={action.run}
          />
        </>
      )}
    </Sheet>
  );
}

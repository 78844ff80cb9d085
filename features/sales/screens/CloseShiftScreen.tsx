import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproval } from '@/features/auth/hooks/useApproval';
import { useActor } from '@/features/auth/hooks/useMember';
import { useOpenShift } from '@/features/shifts/hooks/useOpenShift';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { formatMoney, parseMoney } from '@/shared/utils/money';

import { closeShift } from '../services/closeShift';

export function CloseShiftScreen({ navigation }: ScreenProps<'CloseShift'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const requestApproval = useApproval();
  const activeActor = useActor();
  const isOwnShift = useOpenShift()?.cashierId === activeActor.actorId;
  const entry = useKeypadText(MONEY_FORMAT);
  const countedCash = parseMoney(entry.text) ?? 0;

  const action = useAction(async context => {
    const isConfirmed = await confirm({
      title: t('shifts.close.confirmTitle', { amount: formatMoney(countedCash) }),
      message: t('shifts.close.confirmMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (!isConfirmed) return;
    const actor = isOwnShift ? activeActor : await requestApproval(t('shifts.close.approvalReason'));
    if (actor) navigation.replace('ShiftSummary', { shiftId: closeShift(context, actor, countedCash).id });
  });

  return (
    <Screen
      title={t('shifts.close.title')}
      background="surface"
      footer={<AppButton label={t('shifts.close.submit')} disabled={entry.text === ''} onPress={action.run} />}
    >
      <AppText color="textSecondary">{t('shifts.close.intro')}</AppText>
      <KeypadField label={t('shifts.countedCash')} text={entry.text} />
      <Keypad onKeyPress={entry.pressKey} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { FormTextField } from '@/shared/components/FormTextField';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { parseMoney } from '@/shared/utils/money';

import { cashReasonSchema, recordCashMovement } from '../services/recordCashMovement';

export function CashMovementScreen({ route }: ScreenProps<'CashMovement'>): ReactNode {
  const { direction } = route.params;
  const { t } = useTranslation();
  const actor = useActor();
  const amount = useKeypadText(MONEY_FORMAT);
  const form = useForm({ resolver: zodResolver(cashReasonSchema), defaultValues: { reason: '' } });
  const closeScreen = useDiscardGuard(form.formState.isDirty || amount.text !== '');
  const action = useAction(
    (context, { reason }: { reason: string }) =>
      recordCashMovement(context, actor, { direction, reason, amount: parseMoney(amount.text) ?? 0 }),
    { onSuccess: closeScreen }
  );
  return (
    <Screen
      title={t(`shifts.directions.${direction}`)}
      background="surface"
      footer={<AppButton label={t('common.save')} onPress={form.handleSubmit(action.run)} />}
    >
      <FormTextField
        form={form}
        name="reason"
        label={t('shifts.movement.reason')}
        hint={t(`shifts.movement.hints.${direction}`)}
      />
      <KeypadField label={t('shifts.movement.amount')} text={amount.text} />
      <Keypad onKeyPress={amount.pressKey} />
    </Screen>
  );
}

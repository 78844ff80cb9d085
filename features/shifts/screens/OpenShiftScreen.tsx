import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { parseMoney } from '@/shared/utils/money';

import { openShift } from '../services/openShift';

export function OpenShiftScreen({ navigation }: ScreenProps<'OpenShift'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const openingCash = useKeypadText(MONEY_FORMAT);
  const action = useAction(context => openShift(context, actor, parseMoney(openingCash.text) ?? 0), {
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Screen
      title={t('shifts.open.title')}
      background="surface"
      footer={<AppButton label={t('shifts.open.submit')} onPress={action.run} />}
    >
      <AppText color="textSecondary">{t('shifts.open.intro')}</AppText>
      <KeypadField label={t('shifts.openingCash')} text={openingCash.text} />
      <Keypad onKeyPress={openingCash.pressKey} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/Screen';

import { NewPinPad } from '../components/NewPinPad';
import { PinIntroduction } from '../components/PinIntroduction';
import { SignOutAction } from '../components/SignOutAction';
import { useActiveLogin } from '../hooks/useMember';

export function ChoosePinScreen(): ReactNode {
  const { t } = useTranslation();
  const login = useActiveLogin();
  return (
    <Screen title={t('auth.pin.title')} background="surface" actions={<SignOutAction />}>
      <PinIntroduction />
      {login && <NewPinPad userId={login.userId} />}
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '@/features/auth/components/NewPinPad';
import { PinCheck } from '@/features/auth/components/PinCheck';
import { PinIntroduction } from '@/features/auth/components/PinIntroduction';
import { useActiveLogin } from '@/features/auth/hooks/useMember';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import type { ScreenProps } from '@/shared/navigation/routes';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const login = useActiveLogin();
  const [isVerified, setIsVerified] = useState(false);

  function closeScreen(): void {
    showToast(t('settings.pinChanged'));
    navigation.goBack();
  }

  return (
    <Screen title={t('settings.menu.ChangePin')} background="surface">
      <PinIntroduction />
      {login && !isVerified && <PinCheck userId={login.userId} onVerified={() => setIsVerified(true)} />}
      {login && isVerified && <NewPinPad userId={login.userId} onSaved={closeScreen} />}
    </Screen>
  );
}

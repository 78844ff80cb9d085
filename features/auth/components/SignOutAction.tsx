import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/shared/components/IconAction';
import { useAction } from '@/shared/hooks/useAction';

import { signOut } from '../services/signIn';

export function SignOutAction(): ReactNode {
  const { t } = useTranslation();
  const action = useAction(signOut);
  return <IconAction icon="logout" label={t('auth.signOut')} onPress={action.run} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/shared/components/IconAction';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutAction(): ReactNode {
  const { t } = useTranslation();
  const action = useSignOut();
  return <IconAction icon="logout" label={t('auth.signOut')} onPress={action.run} />;
}

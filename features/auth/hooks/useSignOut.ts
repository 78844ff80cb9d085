import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/shared/components/ConfirmProvider';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { type Action, useAction } from '@/shared/hooks/useAction';

import { findDevice } from '../repositories/deviceRepository';
import { signOut } from '../services/signIn';

/** On a registered device it asks first, and warns of unsynced records. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const confirm = useConfirm();

  function confirmSignOut(count: number): Promise<boolean> {
    const warning = count > 0 ? `${t('auth.signOutConfirm.unsynced', { count })}\n\n` : '';
    return confirm({
      title: t('auth.signOutConfirm.title'),
      message: warning + t('auth.signOutConfirm.message'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
  }

  return useAction(async context => {
    const { database } = context;
    if (!findDevice(database) || (await confirmSignOut(countUnsyncedRecords(database)))) await signOut(context);
  });
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';

import { InvitationPrompt } from '../components/InvitationPrompt';
import { useDevice } from '../hooks/useDevice';
import type { PendingSignIn } from '../hooks/useSignIn';
import { recoverDevice } from '../services/deviceRecovery';
import { answerInvitation } from '../services/invitations';
import { signIn, type VerifiedUser } from '../services/signIn';

type PendingSignInProps = PendingSignIn & { onCancel: () => void };

export function PendingSignInScreen({ user, invitation, onCancel }: PendingSignInProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(invitation ? 'auth.invitation.title' : 'common.appName')}
      actions={<IconAction icon="close" label={t('common.cancel')} onPress={onCancel} />}
    >
      {invitation ? (
        <InvitationStep user={user} invitation={invitation} onCancel={onCancel} />
      ) : (
        <RecoveryStep owner={user} />
      )}
    </Screen>
  );
}

function InvitationStep({ user, invitation, onCancel }: Required<PendingSignInProps>): ReactNode {
  const sendAnswer = useAction(async (context, isAccepted: boolean) => {
    const account = await answerInvitation(user.api, invitation.id, isAccepted);
    try {
      if (isAccepted) await signIn(context, { ...user, account });
    } finally {
      // The invitation is answered even if this device belongs to another branch and refuses the member.
      onCancel();
    }
  });
  return <InvitationPrompt invitation={invitation} sendAnswer={sendAnswer} />;
}

function RecoveryStep({ owner }: { owner: VerifiedUser }): ReactNode {
  const { t } = useTranslation();
  const { label } = useDevice();
  const action = useAction(recoverDevice);
  return (
    <EmptyState
      tone="warning"
      icon="key-alert-outline"
      title={t('auth.recovery.title')}
      message={t('auth.recovery.message', { label })}
    >
      <AppButton label={t('auth.recovery.submit')} isLoading={action.isPending} onPress={() => action.run(owner)} />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationPrompt } from '@/features/auth/components/InvitationPrompt';
import { SignOutAction } from '@/features/auth/components/SignOutAction';
import { answerInvitation } from '@/features/auth/services/invitations';
import type { Schemas } from '@/shared/api/types';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';

export function InvitationScreen({ invitation }: { invitation: Schemas['Invitation'] }): ReactNode {
  const { t } = useTranslation();
  const sendAnswer = useAction(({ api }, isAccepted: boolean) => answerInvitation(api, invitation.id, isAccepted));
  return (
    <Screen title={t('auth.invitation.title')} actions={<SignOutAction />}>
      <InvitationPrompt invitation={invitation} sendAnswer={sendAnswer} />
    </Screen>
  );
}

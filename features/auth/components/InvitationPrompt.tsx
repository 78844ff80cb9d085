import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import type { Action } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';

interface InvitationPromptProps {
  invitation: Schemas['Invitation'];
  /** Its input is whether the user accepts. */
  sendAnswer: Action<boolean>;
}

export function InvitationPrompt({ invitation, sendAnswer }: InvitationPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={invitation[`store_name_${useLanguage()}`]}
      message={t('auth.invitation.message', { role: t(`common.roles.${invitation.role}`) })}
    >
      <AppButton
        label={t('auth.invitation.accept')}
        isLoading={sendAnswer.isPending}
        onPress={() => sendAnswer.run(true)}
      />
      <AppButton variant="text" label={t('auth.invitation.decline')} onPress={() => sendAnswer.run(false)} />
    </EmptyState>
  );
}

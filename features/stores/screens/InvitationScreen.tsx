import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';

import { answerInvitation } from '../services/account';

export function InvitationScreen({ invitation }: { invitation: Schemas['Invitation'] }): ReactNode {
  const { t } = useTranslation();
  const storeName = invitation[`store_name_${useLanguage()}`];
  const action = useAction((context, isAccepted: boolean) => answerInvitation(context, invitation.id, isAccepted));
  return (
    <Screen title={t('stores.invitation.title')} actions={<SignOutAction />}>
      <EmptyState
        icon="storefront-outline"
        title={storeName}
        message={t('stores.invitation.message', { role: t(`common.roles.${invitation.role}`) })}
      >
        <AppButton
          label={t('stores.invitation.accept')}
          isLoading={action.isPending}
          onPress={() => action.run(true)}
        />
        <AppButton variant="text" label={t('stores.invitation.decline')} onPress={() => action.run(false)} />
      </EmptyState>
    </Screen>
  );
}

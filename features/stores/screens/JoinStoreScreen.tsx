import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';

import { useAccount } from '../hooks/useAccount';
import { DevicePickScreen } from './DevicePickScreen';
import { InvitationScreen } from './InvitationScreen';
import { StoreSetupScreen } from './StoreSetupScreen';

/** The next step for a user who has signed in on an install that is not registered yet. */
export function JoinStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAccount();
  if (!query.data) {
    return (
      <Screen title={t('common.appName')} actions={<SignOutAction />}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  const { membership, invitations } = query.data;
  if (membership) return <DevicePickScreen membership={membership} />;
  if (invitations[0]) return <InvitationScreen invitation={invitations[0]} />;
  return <StoreSetupScreen />;
}

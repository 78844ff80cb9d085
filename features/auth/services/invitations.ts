import { type ApiClient, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { findStoreId } from '../repositories/deviceRepository';
import type { VerifiedUser } from './signIn';

/** Returns the invitation of `user` to the store that this install is registered in. */
export function findStoreInvitation(
  { database }: ServiceContext,
  user: VerifiedUser
): Schemas['Invitation'] | undefined {
  const storeId = findStoreId(database);
  return user.account.invitations.find(invitation => invitation.store_id === storeId);
}

export function answerInvitation(
  api: ApiClient,
  invitationId: string,
  isAccepted: boolean
): Promise<Schemas['AccountResponse']> {
  return readData(
    api.POST('/invitations/{invitation_id}/answer', {
      params: { path: { invitation_id: invitationId } },
      body: { is_accepted: isAccepted },
    })
  );
}

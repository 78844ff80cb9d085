import { useState } from 'react';

import type { Schemas } from '@/shared/api/types';
import { type Action, useAction } from '@/shared/hooks/useAction';

import { isDeviceSecretLost, requireStoreOwner } from '../services/deviceRecovery';
import { findStoreInvitation } from '../services/invitations';
import { signIn, type VerifiedUser, verifySignInCode } from '../services/signIn';

/** A sign-in that waits for an answer to `invitation` or, if there is none, for consent to recover the device. */
export interface PendingSignIn {
  user: VerifiedUser;
  invitation?: Schemas['Invitation'];
}

interface SignInFlow {
  verifyCode: Action<Schemas['VerifyRequest']>;
  pendingSignIn: PendingSignIn | undefined;
  cancelSignIn: () => void;
}

export function useSignIn(): SignInFlow {
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn>();
  const verifyCode = useAction(
    async (context, body: Schemas['VerifyRequest']) => {
      const user = await verifySignInCode(context, body);
      if (isDeviceSecretLost(context)) {
        requireStoreOwner(context, user);
        return setPendingSignIn({ user });
      }
      const invitation = findStoreInvitation(context, user);
      if (invitation) return setPendingSignIn({ user, invitation });
      await signIn(context, user);
    },
    { hasInlineError: true }
  );
  return { verifyCode, pendingSignIn, cancelSignIn: () => setPendingSignIn(undefined) };
}

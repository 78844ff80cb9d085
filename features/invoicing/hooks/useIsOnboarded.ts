import { useMemo } from 'react';

import { useServices } from '@/shared/context/useServices';
import { signingChains } from '@/shared/database/schema/invoicing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { findChain } from '../repositories/chainRepository';
import { canSign } from '../services/signer';

export type SigningState = 'notOnboarded' | 'keyLost' | 'ready';

export function useSigningState(): SigningState {
  const context = useServices();
  const keyId = useLiveQuery([signingChains], findChain)?.keyId;
  return useMemo(() => {
    if (keyId === undefined) return 'notOnboarded';
    return canSign(context, keyId) ? 'ready' : 'keyLost';
  }, [context, keyId]);
}

export function useIsOnboarded(): boolean {
  return useSigningState() === 'ready';
}

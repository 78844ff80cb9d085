import { signingChains } from '@/shared/database/schema/invoicing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { findChain } from '../repositories/chainRepository';

export function useIsOnboarded(): boolean {
  return useLiveQuery([signingChains], findChain) !== undefined;
}

import { useStore } from 'zustand';

import { useServices } from '@/shared/context/useServices';
import { devices } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { findDevice } from '../repositories/deviceRepository';
import { useActiveLogin, useMemberById } from './useMember';

export type EntryStep = 'SignIn' | 'JoinStore' | 'Lock' | 'RetiredDevice' | 'ChoosePin';

/** Returns the step that stands between the user and the tabs, or null if there is none. */
export function useEntryStep(): EntryStep | null {
  const { isLocked, userIdsWithPin } = useStore(useServices().session.store);
  const device = useLiveQuery([devices], findDevice);
  const login = useActiveLogin();
  const member = useMemberById(login?.memberId);
  if (!device) return login ? 'JoinStore' : 'SignIn';
  if (!login || !member || isLocked) return 'Lock';
  if (device.retiredAt !== null) return 'RetiredDevice';
  return userIdsWithPin.includes(login.userId) ? null : 'ChoosePin';
}

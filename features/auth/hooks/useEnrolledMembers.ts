import { useStore } from 'zustand';

import { useServices } from '@/shared/context/useServices';
import { members } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type EnrolledMember, listBranchMembers } from '../services/enrollment';

/** The members who can unlock this device with a PIN, by name. */
export function useEnrolledMembers(): EnrolledMember[] {
  const { logins, userIdsWithPin } = useStore(useServices().session.store);
  return useLiveQuery([members], listBranchMembers).flatMap(member => {
    const userId = logins.find(login => login.memberId === member.id)?.userId;
    return userId && userIdsWithPin.includes(userId) ? { ...member, userId } : [];
  });
}

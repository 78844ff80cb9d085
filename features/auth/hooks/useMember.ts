import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/shared/context/useServices';
import type { Actor } from '@/shared/database/outbox';
import { members } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { hasRole, type Role } from '@/shared/session/roles';
import type { Login } from '@/shared/session/Session';
import { requireValue } from '@/shared/utils/errors';

import { findMember, listMembers, type Member } from '../repositories/memberRepository';

export const MemberProvider = createContext<Member | undefined>(undefined);

export function useActiveLogin(): Login | undefined {
  const { session } = useServices();
  return useStore(session.store, () => session.findLogin());
}

export function useMemberById(memberId: string | null | undefined): Member | undefined {
  return useLiveQuery([members], findMember, memberId);
}

/** Includes former members, whose names still appear in history. */
export function useAllMembers(): Member[] {
  return useLiveQuery([members], listMembers);
}

/** The member who is using the app. Available on every screen behind sign-in and device registration. */
export function useMember(): Member {
  return requireValue(use(MemberProvider), 'the active member');
}

export function useActor(): Actor {
  return { actorId: useMember().id };
}

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useMember(), minimumRole);
}

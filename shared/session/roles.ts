import type { Schemas } from '../api/types';

export type Role = Schemas['Role'];

export const ROLES_BY_RANK: Role[] = ['cashier', 'manager', 'owner'];

/** Decides what the app shows. The server's permission table decides what is allowed. */
export function hasRole(member: { role: Role }, minimumRole: Role): boolean {
  return ROLES_BY_RANK.indexOf(member.role) >= ROLES_BY_RANK.indexOf(minimumRole);
}

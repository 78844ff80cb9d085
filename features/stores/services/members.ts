import { saveMember } from '@/features/auth/repositories/memberRepository';
import { removeRevokedLogins } from '@/features/auth/services/enrollment';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

/** Contacts are not pulled to devices, so the owner reads them from the server. */
export function fetchMembers({ api }: ServiceContext): Promise<Schemas['MemberWithContact'][]> {
  return readData(api.GET('/members'));
}

export async function inviteMember(
  { api, database }: ServiceContext,
  body: Schemas['InvitationRequest']
): Promise<Schemas['MemberResponse']> {
  const member = await readData(api.POST('/members', { body }));
  saveMember(database, member);
  return member;
}

export async function updateMember(
  context: ServiceContext,
  memberId: string,
  body: Schemas['MemberDetails']
): Promise<void> {
  const params = { path: { member_id: memberId } };
  await applyMemberChange(context, await readData(context.api.PUT('/members/{member_id}', { params, body })));
}

export async function setMemberActivation(context: ServiceContext, memberId: string, isActive: boolean): Promise<void> {
  const options = { params: { path: { member_id: memberId } }, body: { is_active: isActive } };
  await applyMemberChange(context, await readData(context.api.PUT('/members/{member_id}/activation', options)));
}

function applyMemberChange(context: ServiceContext, member: Schemas['MemberResponse']): Promise<void> {
  saveMember(context.database, member);
  return removeRevokedLogins(context);
}

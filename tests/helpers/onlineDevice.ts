import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { type ActiveDevice, OPENING_CASH } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP, TEST_PIN } from '@/dev/standIns/sampleStore';
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { answerInvitation } from '@/features/auth/services/invitations';
import {
  enrollUser,
  requestSignInCode,
  signIn,
  type VerifiedUser,
  verifySignInCode,
} from '@/features/auth/services/signIn';
import { onboardDevice } from '@/features/onboarding/services/onboardDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { createStore, fetchAccount } from '@/features/stores/services/account';
import { createBranch } from '@/features/stores/services/branches';
import { inviteMember } from '@/features/stores/services/members';
import { registerDevice } from '@/features/stores/services/registerDevice';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createServiceContext, type ServiceContext } from '@/shared/context/ServiceContext';
import type { Actor } from '@/shared/database/outbox';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import type { Role } from '@/shared/session/roles';

import { fetchSignInCode, generateEmailAddress, getServerConnection } from './server';

export type OnlineDevice = ActiveDevice & { contact: string };
export type OnlineMember = Actor & { userId: string; contact: string };

interface OnlineDeviceOptions {
  /** The contact of an existing owner or manager, for another device of their store. */
  contact?: string;
  branchId?: string;
  platform?: Partial<PlatformServices>;
}

/** Signs in, and chooses TEST_PIN. */
async function signInByCode(context: ServiceContext, contact: string): Promise<void> {
  const user = await verifyContact(context, contact);
  await signIn(context, user);
  context.session.savePin(user.account.user_id, TEST_PIN);
}

export async function verifyContact(context: ServiceContext, contact: string): Promise<VerifiedUser> {
  await requestSignInCode(context, contact);
  return verifySignInCode(context, { contact, code: await fetchSignInCode(contact) });
}

/** A synced device with an open shift, set up through the real services against the real server. */
export async function createOnlineDevice({
  contact = generateEmailAddress(),
  branchId,
  platform,
}: OnlineDeviceOptions = {}): Promise<OnlineDevice> {
  const context = await createServiceContext(createNodeServices({ ...getServerConnection(), ...platform }));
  await signInByCode(context, contact);
  await createStore(context, SAMPLE_SETUP);
  const { member, branches } = (await fetchAccount(context)).membership!;
  await registerDevice(context, { branch_id: branchId ?? branches[0]!.id, label: 'Till 1' });
  await onboardDevice(context, '123456');
  const actor = { actorId: member.id };
  openShift(context, actor, OPENING_CASH);
  await runSyncCycle(context);
  return { ...context, actor, contact };
}

/**
 * Adds an active member. One of the device's own branch is enrolled on it with TEST_PIN, and
 * `session.setActiveUser(member.userId)` switches to them. The owner stays the active user.
 */
export async function addOnlineMember(
  ownerDevice: OnlineDevice,
  role: Role,
  { name = role, branchIds }: { name?: string; branchIds?: string[] } = {}
): Promise<OnlineMember> {
  const { branchId } = getDevice(ownerDevice.database);
  const invitation = { contact: generateEmailAddress(), name, role, branch_ids: branchIds ?? [branchId] };
  const { id } = await inviteMember(ownerDevice, invitation);
  const user = await verifyContact(ownerDevice, invitation.contact);
  const account = await answerInvitation(user.api, id, true);
  const userId = account.user_id;
  if (invitation.branch_ids.includes(branchId)) {
    await enrollUser(ownerDevice, { ...user, account });
    ownerDevice.session.savePin(userId, TEST_PIN);
  }
  return { actorId: id, userId, contact: invitation.contact };
}

/** Returns the id of the new branch. */
export async function addOnlineBranch(ownerDevice: OnlineDevice, name = 'Malaz'): Promise<string> {
  const id = ownerDevice.platform.crypto.generateId();
  await createBranch(ownerDevice, { ...SAMPLE_SETUP.branch, id, name });
  return id;
}

import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { type ActiveDevice, OPENING_CASH } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { requestSignInCode, signIn } from '@/features/auth/services/signIn';
import { onboardDevice } from '@/features/onboarding/services/onboardDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { createStore, fetchAccount } from '@/features/stores/services/account';
import { registerDevice } from '@/features/stores/services/registerDevice';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createServiceContext, type ServiceContext } from '@/shared/context/ServiceContext';
import type { PlatformServices } from '@/shared/platform/PlatformServices';

import { fetchSignInCode, generateEmailAddress, getServerConnection } from './server';

export type OnlineDevice = ActiveDevice & { contact: string };

interface OnlineDeviceOptions {
  /** The contact of an existing owner or manager, for another device of their store. */
  contact?: string;
  branchId?: string;
  platform?: Partial<PlatformServices>;
}

export async function signInByCode(context: ServiceContext, contact: string): Promise<void> {
  await requestSignInCode(context, contact);
  await signIn(context, { contact, code: await fetchSignInCode(contact) });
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

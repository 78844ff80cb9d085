import { saveDevice, saveDeviceSecret } from '@/features/auth/repositories/deviceRepository';
import { saveMember } from '@/features/auth/repositories/memberRepository';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { requireValue } from '@/shared/utils/errors';

import { saveBranch, saveStore } from '../repositories/storeRepository';
import { fetchAccount } from './account';

export function fetchDeviceLabels({ api }: ServiceContext): Promise<string[]> {
  return readData(api.GET('/device-labels'));
}

/** Registers this install as a new device. It never adopts the identity, or the invoice chain, of an earlier install. */
export async function registerDevice(context: ServiceContext, body: Schemas['RegistrationRequest']): Promise<void> {
  const { api, database, platform, session } = context;
  const membership = requireValue((await fetchAccount(context)).membership, 'the membership');
  const { device, secret } = await readData(api.POST('/devices', { body }));
  saveDeviceSecret(platform, device.id, secret);
  const login = requireValue(session.findLogin(), 'the active login');
  await session.saveLogin({ ...login, memberId: membership.member.id });
  // A restart during setup locks the session before its user has a PIN.
  await session.setActiveUser(login.userId);
  runTransaction(database, () => {
    saveStore(database, membership.store);
    membership.branches.forEach(branch => saveBranch(database, branch));
    saveMember(database, membership.member);
    saveDevice(database, device);
  });
  context.events.emit('syncRequested');
}

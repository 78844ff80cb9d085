import { findDevice, saveDevice } from '@/features/auth/repositories/deviceRepository';
import { saveMember } from '@/features/auth/repositories/memberRepository';
import { setRecoveryTokenStale } from '@/features/auth/repositories/recoveryTokenRepository';
import { removeRevokedLogins } from '@/features/auth/services/enrollment';
import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { saveBranch, saveStore } from '../repositories/storeRepository';

export function applyStoreChanges(context: ServiceContext, page: PullPage): void {
  const { database } = context;
  // A pull can be in flight while the install is reset.
  if (findDevice(database)?.id !== page.device.id) throw new Error(`deviceId=${page.device.id} is not this install`);
  const { stores, branches, members } = page.changes.stores;
  stores.forEach(store => saveStore(database, store));
  branches.forEach(branch => saveBranch(database, branch));
  members.forEach(member => saveMember(database, member));
  saveDevice(database, page.device);
  if (stores.length + branches.length + members.length > 0) setRecoveryTokenStale(database, true);
  if (members.length > 0) void removeRevokedLogins(context);
}

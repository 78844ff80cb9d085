import { saveDevice } from '@/features/auth/repositories/deviceRepository';
import { saveMember } from '@/features/auth/repositories/memberRepository';
import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { saveBranch, saveStore } from '../repositories/storeRepository';

export function applyStoreChanges({ database }: ServiceContext, page: PullPage): void {
  const { stores, branches, members } = page.changes.stores;
  stores.forEach(store => saveStore(database, store));
  branches.forEach(branch => saveBranch(database, branch));
  members.forEach(member => saveMember(database, member));
  saveDevice(database, page.device);
}

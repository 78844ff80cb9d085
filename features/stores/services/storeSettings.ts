/** Edits need a connection. Each saves the server's answer, so that this device need not wait for a pull. */
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { saveStore } from '../repositories/storeRepository';

/** Changes only the settings that `body` names. */
export async function updateStoreSettings(
  { api, database }: ServiceContext,
  body: Schemas['StoreSettingsUpdate']
): Promise<void> {
  saveStore(database, await readData(api.PATCH('/store/settings', { body })));
}

export async function updateStoreDetails(
  { api, database }: ServiceContext,
  body: Schemas['StoreDetails']
): Promise<void> {
  saveStore(database, await readData(api.PUT('/store/details', { body })));
}

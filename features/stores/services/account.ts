import { readData } from '@/shared/api/client';
import { hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

export function fetchAccount({ api }: ServiceContext): Promise<Schemas['AccountResponse']> {
  return readData(api.GET('/account'));
}

export async function createStore({ api }: ServiceContext, body: Schemas['StoreSetupRequest']): Promise<void> {
  try {
    await readData(api.POST('/stores', { body }));
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!hasErrorCode(error, 'already_a_member')) throw error;
  }
}

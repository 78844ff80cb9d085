import { base64 } from '@scure/base';

import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import { hasErrorCode, NetworkError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { DAY_MS } from '@/shared/utils/dates';
import { logger } from '@/shared/utils/logger';

import {
  deleteUnusedPhotos,
  insertPhoto,
  listUncachedPhotoKeys,
  PHOTO_KEY_PREFIX,
} from '../repositories/photoRepository';

export type PhotoSource = 'camera' | 'library';

const MAX_SIDE_PIXELS = 640;

/** Returns a resized JPEG, or undefined if the user cancels. */
export async function pickPhoto({ platform }: ServiceContext, source: PhotoSource): Promise<Uint8Array | undefined> {
  return (await platform.pickers.pickPhoto(source, MAX_SIDE_PIXELS))?.bytes;
}

/** Stores `jpeg` on the server and in the cache, and returns its image key. */
export async function uploadPhoto(context: ServiceContext, jpeg: Uint8Array): Promise<string> {
  const api = context.session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  const photo = await readData(api.POST('/product-photos', { body: { jpeg_base64: base64.encode(jpeg) } }));
  cachePhoto(context, photo);
  return photo.image_key;
}

/** Downloads the photos that products use and evicts the others. Adds the keys that the server lacks to `missingKeys`. */
export async function updatePhotoCache(context: ServiceContext, missingKeys = new Set<string>()): Promise<void> {
  const { database, platform, session } = context;
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  // A recent photo may belong to a product form that is still open.
  deleteUnusedPhotos(database, platform.clock.getTime() - DAY_MS);
  for (const imageKey of listUncachedPhotoKeys(database).filter(key => !missingKeys.has(key))) {
    const path = { photo_id: imageKey.slice(PHOTO_KEY_PREFIX.length) };
    try {
      cachePhoto(context, await readData(api.GET('/product-photos/{photo_id}', { params: { path } })));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'invalid_input')) throw error;
      missingKeys.add(imageKey);
    }
  }
}

/** Updates the cache after each sync cycle, without delaying the next one. Returns a function that stops doing so. */
export function startPhotoDownloads(context: ServiceContext): () => void {
  const missingKeys = new Set<string>();
  let isRunning = false;

  function handleSyncCompleted(): void {
    if (isRunning) return;
    isRunning = true;
    void updatePhotoCache(context, missingKeys)
      .catch((error: unknown) => {
        if (!(error instanceof NetworkError)) logger.error('Photo download failed', error);
      })
      .finally(() => (isRunning = false));
  }

  context.events.on('syncCompleted', handleSyncCompleted);
  return () => context.events.off('syncCompleted', handleSyncCompleted);
}

function cachePhoto({ database, platform }: ServiceContext, photo: Schemas['PhotoResponse']): void {
  insertPhoto(database, {
    imageKey: photo.image_key,
    jpegBase64: photo.jpeg_base64,
    cachedAt: platform.clock.getTime(),
  });
}

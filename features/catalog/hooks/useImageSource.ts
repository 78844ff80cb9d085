import { useMemo } from 'react';

import { productPhotos } from '@/shared/database/schema/catalog';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { produceImages } from '../data/produceImages';
import { findPhotoUri } from '../repositories/photoRepository';

/** A bundled illustration or a cached photo. Undefined without an image, and until a photo is downloaded. */
export function useImageSource(imageKey: string | null | undefined): number | { uri: string } | undefined {
  const uri = useLiveQuery([productPhotos], findPhotoUri, imageKey);
  return useMemo(() => (uri ? { uri } : produceImages[imageKey ?? '']), [uri, imageKey]);
}

import { useEffect } from 'react';

import { useServices } from '@/shared/context/useServices';

import { startPhotoDownloads } from '../services/photos';

/** Mounted once, while a member is signed in. */
export function usePhotoDownloads(): void {
  const context = useServices();
  useEffect(() => startPhotoDownloads(context), [context]);
}

import { useRef } from 'react';

import { useAction } from '@/shared/hooks/useAction';

import { type PhotoSource, pickPhoto, uploadPhoto } from '../services/photos';

export interface PhotoUpload {
  choosePhoto: (source: PhotoSource) => void;
  /** Sends the same photo again, so that a failure does not mean taking another. */
  retryUpload: () => void;
  clearError: () => void;
  isPending: boolean;
  errorText: string | undefined;
}

export function usePhotoUpload(onUploaded: (imageKey: string) => void): PhotoUpload {
  const lastJpeg = useRef<Uint8Array>(undefined);
  const upload = useAction(uploadPhoto, { onSuccess: onUploaded, hasInlineError: true });
  const pick = useAction(pickPhoto, { onSuccess: startUpload });

  function startUpload(jpeg: Uint8Array | undefined): void {
    if (!jpeg) return;
    lastJpeg.current = jpeg;
    upload.run(jpeg);
  }

  return {
    choosePhoto: pick.run,
    retryUpload: () => startUpload(lastJpeg.current),
    clearError: upload.clearError,
    isPending: upload.isPending,
    errorText: upload.errorText,
  };
}

import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/useServices';
import { logger } from '../utils/logger';

interface CameraPermission {
  status: 'pending' | 'granted' | 'denied';
  openSettings: () => void;
}

/** Requests the camera permission on mount, and again on return from the settings that `openSettings` opened. */
export function useCameraPermission(): CameraPermission {
  const { camera, app } = useServices().platform;
  const [status, setStatus] = useState<CameraPermission['status']>('pending');
  // Android's permission dialog also causes a foreground event, so requesting on every event would loop.
  const isInSettings = useRef(false);

  useEffect(() => {
    function requestPermission(): void {
      isInSettings.current = false;
      void camera
        .requestPermission()
        .catch(logger.error)
        .then(isGranted => setStatus(isGranted === true ? 'granted' : 'denied'));
    }
    requestPermission();
    return app.addForegroundListener(() => isInSettings.current && requestPermission());
  }, [camera, app]);

  function openSettings(): void {
    isInSettings.current = true;
    app.openSettings().catch(logger.error);
  }

  return { status, openSettings };
}

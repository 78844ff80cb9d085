import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/context/useServices';
import { getRetryDelayMs, verifyPin } from '@/shared/session/pins';

import { PinPad } from './PinPad';

const SECOND_MS = 1000;

interface PinCheckProps {
  /** Give the component a `key` if this can change. */
  userId: string;
  onVerified: () => void;
}

/** Asks for the PIN of one user, and counts down their retry delay. */
export function PinCheck({ userId, onVerified }: PinCheckProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [errorText, setErrorText] = useState<string>();
  const [delayMs, setDelayMs] = useState(() => getRetryDelayMs(platform, userId));
  const isDelayed = delayMs > 0;

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setInterval(() => setDelayMs(getRetryDelayMs(platform, userId)), SECOND_MS);
    return () => clearInterval(timer);
  }, [isDelayed, platform, userId]);

  function submitPin(pin: string): void {
    if (verifyPin(platform, userId, pin)) return onVerified();
    platform.haptics.playFeedback('error');
    const nextDelayMs = getRetryDelayMs(platform, userId);
    setDelayMs(nextDelayMs);
    setErrorText(nextDelayMs > 0 ? undefined : t('auth.pin.wrong'));
  }

  return (
    <PinPad
      prompt={t('auth.pin.enter')}
      errorText={isDelayed ? t('auth.pin.delayed', { time: formatCountdown(delayMs) }) : errorText}
      disabled={isDelayed}
      onComplete={submitPin}
    />
  );
}

/** "1:05" */
function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/hooks/useAction';
import { isWeakPin } from '@/shared/session/pins';

import { PinPad } from './PinPad';

interface NewPinPadProps {
  userId: string;
  onSaved?: () => void;
}

/** Asks for a new PIN twice, and saves it. */
export function NewPinPad({ userId, onSaved }: NewPinPadProps): ReactNode {
  const { t } = useTranslation();
  const [{ firstPin, error }, setProgress] = useState<{ firstPin?: string; error?: 'weak' | 'mismatch' }>({});
  const savePin = useAction(({ session }, pin: string) => session.savePin(userId, pin), { onSuccess: onSaved });

  function submitPin(pin: string): void {
    if (firstPin === undefined) setProgress(isWeakPin(pin) ? { error: 'weak' } : { firstPin: pin });
    else if (pin === firstPin) savePin.run(pin);
    else setProgress({ error: 'mismatch' });
  }

  return (
    <PinPad
      prompt={t(firstPin === undefined ? 'auth.pin.choose' : 'auth.pin.repeat')}
      errorText={error && t(`auth.pin.${error}`)}
      onComplete={submitPin}
    />
  );
}

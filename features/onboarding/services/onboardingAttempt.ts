/** An onboarding or renewal in progress. It survives a restart, because ZATCA may already have spent its OTP. */
import { base64 } from '@scure/base';

import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { logger } from '@/shared/utils/logger';

export interface OnboardingAttempt {
  otp: string;
  privateKey: Uint8Array;
}

export function findAttempt({ secureStorage }: PlatformServices, deviceId: string): OnboardingAttempt | undefined {
  try {
    const [otp, encodedKey] = secureStorage.getItem(`onboardingAttempt.${deviceId}`)?.split(':') ?? [];
    return otp && encodedKey ? { otp, privateKey: base64.decode(encodedKey) } : undefined;
  } catch (error) {
    logger.error(`Cannot read the onboarding attempt of deviceId=${deviceId}`, error);
    return undefined;
  }
}

export function saveAttempt({ secureStorage }: PlatformServices, deviceId: string, attempt: OnboardingAttempt): void {
  secureStorage.setItem(`onboardingAttempt.${deviceId}`, `${attempt.otp}:${base64.encode(attempt.privateKey)}`);
}

export function deleteAttempt({ secureStorage }: PlatformServices, deviceId: string): Promise<void> {
  return secureStorage.removeItem(`onboardingAttempt.${deviceId}`);
}

/** PINs and their failure counts. Both stay in this install's secure storage, so checking one needs no connection. */
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import type { PlatformServices } from '../platform/PlatformServices';
import { type Instant, MINUTE_MS } from '../utils/dates';
import { encodeUtf8 } from '../utils/text';

export const PIN_LENGTH = 4;
const SALT_LENGTH = 16;
const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = MINUTE_MS / 2;
const MAX_DELAY_MS = 15 * MINUTE_MS;

interface StoredPin {
  salt: string;
  hash: string;
  failureCount: number;
  failedAt: Instant;
}

/** One repeated digit, or consecutive digits in either direction. */
export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}

export function hasStoredPin(platform: PlatformServices, userId: string): boolean {
  return readStoredPin(platform, userId) !== undefined;
}

export function storePin(platform: PlatformServices, userId: string, pin: string): void {
  const salt = base64.encode(platform.crypto.generateBytes(SALT_LENGTH));
  writeStoredPin(platform, userId, { salt, hash: hashPin(salt, pin), failureCount: 0, failedAt: 0 });
}

export function deleteStoredPin({ secureStorage }: PlatformServices, userId: string): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}

/** Counts a wrong `pin` as a failure. During a retry delay every `pin` is refused, and none is counted. */
export function verifyPin(platform: PlatformServices, userId: string, pin: string): boolean {
  const stored = readStoredPin(platform, userId);
  if (!stored || getRetryDelayMs(platform, userId) > 0) return false;
  const isCorrect = hashPin(stored.salt, pin) === stored.hash;
  const failureCount = isCorrect ? 0 : stored.failureCount + 1;
  if (failureCount !== stored.failureCount) {
    writeStoredPin(platform, userId, { ...stored, failureCount, failedAt: platform.clock.getTime() });
  }
  return isCorrect;
}

/** Returns the time left until the next attempt is allowed. */
export function getRetryDelayMs(platform: PlatformServices, userId: string): number {
  const stored = readStoredPin(platform, userId);
  if (!stored || stored.failureCount < FAILURES_BEFORE_DELAY) return 0;
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (stored.failureCount - FAILURES_BEFORE_DELAY), MAX_DELAY_MS);
  const now = platform.clock.getTime();
  if (now >= stored.failedAt) return Math.max(0, stored.failedAt + delayMs - now);
  // The clock was set back. Restarting the delay keeps it within MAX_DELAY_MS.
  writeStoredPin(platform, userId, { ...stored, failedAt: now });
  return delayMs;
}

function hashPin(salt: string, pin: string): string {
  return base64.encode(sha256(encodeUtf8(salt + pin)));
}

function getStorageKey(userId: string): string {
  return `pin.${userId}`;
}

function readStoredPin({ secureStorage }: PlatformServices, userId: string): StoredPin | undefined {
  const json = secureStorage.getItem(getStorageKey(userId));
  return json ? (JSON.parse(json) as StoredPin) : undefined;
}

function writeStoredPin({ secureStorage }: PlatformServices, userId: string, stored: StoredPin): void {
  secureStorage.setItem(getStorageKey(userId), JSON.stringify(stored));
}

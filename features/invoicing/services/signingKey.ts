import { secp256k1 } from '@noble/curves/secp256k1.js';
import { base64 } from '@scure/base';

import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { logger } from '@/shared/utils/logger';

const SEED_LENGTH = 48;

export function generatePrivateKey({ crypto }: PlatformServices): Uint8Array {
  return secp256k1.utils.randomSecretKey(crypto.generateBytes(SEED_LENGTH));
}

export function derivePublicKey(privateKey: Uint8Array): Uint8Array {
  const isCompressed = false;
  return secp256k1.getPublicKey(privateKey, isCompressed);
}

/** Returns the DER-encoded ECDSA-SHA256 signature of `message`. */
export function signMessage(message: Uint8Array, privateKey: Uint8Array): Uint8Array {
  return secp256k1.sign(message, privateKey, { format: 'der' });
}

/** Returns the id under which the key is stored. */
export function savePrivateKey({ crypto, secureStorage }: PlatformServices, privateKey: Uint8Array): string {
  const keyId = crypto.generateId();
  secureStorage.setItem(`signingKey.${keyId}`, base64.encode(privateKey));
  return keyId;
}

export function findPrivateKey({ secureStorage }: PlatformServices, keyId: string): Uint8Array | undefined {
  try {
    const text = secureStorage.getItem(`signingKey.${keyId}`);
    return text ? base64.decode(text) : undefined;
  } catch (error) {
    // Android throws when the keystore can no longer decrypt an entry.
    logger.error(`Cannot read keyId=${keyId}`, error);
    return undefined;
  }
}

export function deletePrivateKey({ secureStorage }: PlatformServices, keyId: string): Promise<void> {
  return secureStorage.removeItem(`signingKey.${keyId}`);
}

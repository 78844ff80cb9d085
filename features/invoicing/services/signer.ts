import { getDevice } from '@/features/auth/repositories/deviceRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { RuleError } from '@/shared/utils/errors';

import { findChain, replaceChain, type SigningChain } from '../repositories/chainRepository';
import { parseCertificate } from './certificate';
import { findPrivateKey, generatePrivateKey, savePrivateKey, signMessage } from './signingKey';
import { INITIAL_PREVIOUS_HASH, type Signer } from './signInvoice';

/** Avoids a keystore read and a certificate parse on every sale. */
const signerCache = new WeakMap<ServiceContext, Signer & { keyId: string }>();

/** Starts a new chain, at ICV 1, under a production certificate. */
export function installCertificate(
  { database, platform }: ServiceContext,
  certificate: string,
  privateKey: Uint8Array
): void {
  // The key is stored first and under a new id, so an interruption leaves the previous chain usable.
  const keyId = savePrivateKey(platform, privateKey);
  replaceChain(database, {
    deviceId: getDevice(database).id,
    certificate,
    keyId,
    lastIcv: 0,
    lastInvoiceHash: INITIAL_PREVIOUS_HASH,
  });
}

export function loadSigner(context: ServiceContext, { keyId, certificate }: SigningChain): Signer {
  const cached = signerCache.get(context);
  if (cached?.keyId === keyId) return cached;
  const privateKey = findPrivateKey(context.platform, keyId);
  if (!privateKey) throw new RuleError('onboarding.errors.keyLost', `Secure storage has no keyId=${keyId}`);
  const signer = { keyId, privateKey, certificate: parseCertificate(certificate) };
  signerCache.set(context, signer);
  return signer;
}

/** False for a database restored without the keystore, or after the system has wiped the keystore. */
export function canSign(context: ServiceContext, keyId = findChain(context.database)?.keyId): boolean {
  if (keyId === undefined) return false;
  return signerCache.get(context)?.keyId === keyId || findPrivateKey(context.platform, keyId) !== undefined;
}

/** The first signature precomputes the curve's tables. This moves that delay away from the first sale. */
export function precomputeCurveTables({ platform }: ServiceContext): void {
  signMessage(new Uint8Array(), generatePrivateKey(platform));
}

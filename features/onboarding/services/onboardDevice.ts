import { equalBytes } from '@noble/curves/utils.js';

import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { exchangeRecoveryToken } from '@/features/auth/services/recoveryToken';
import { findChain } from '@/features/invoicing/repositories/chainRepository';
import { parseCertificate } from '@/features/invoicing/services/certificate';
import { buildCsr, encodeCsrAsPem } from '@/features/invoicing/services/csr';
import { getCurrentSeller } from '@/features/invoicing/services/seller';
import { installCertificate } from '@/features/invoicing/services/signer';
import { deletePrivateKey, findPrivateKey, generatePrivateKey } from '@/features/invoicing/services/signingKey';
import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import { hasErrorCode } from '@/shared/api/errors';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { listPendingRecords } from '@/shared/database/outbox';
import { decodeInstant } from '@/shared/utils/dates';
import { RuleError } from '@/shared/utils/errors';

import { signComplianceDocuments } from './complianceDocuments';
import { deleteAttempt, findAttempt, type OnboardingAttempt, saveAttempt } from './onboardingAttempt';

/** After these, repeating the attempt with the same key would fail in the same way. */
const REFUSAL_CODES = [
  'invalid_otp',
  'invalid_csr',
  'compliance_failed',
  'invalid_credentials',
  'zatca_refused',
  'certificate_mismatch',
];

type CsrPath = '/zatca/onboarding/csr' | '/zatca/onboarding/renewal';

/** Registers this device with ZATCA, for the first time or after the loss of its key. */
export function onboardDevice(context: ServiceContext, otp: string): Promise<void> {
  return obtainCertificate(context, '/zatca/onboarding/csr', otp);
}

/** A renewal revokes the current certificate, so the server refuses it while documents await reporting. */
export async function renewCertificate(context: ServiceContext, otp: string): Promise<void> {
  // A failed record is not awaited: it may never sync, and the certificate would expire.
  if (listPendingRecords(context.database, 1).length > 0) {
    throw new RuleError('onboarding.serverErrors.documents_pending', 'The outbox has pending records');
  }
  await obtainCertificate(context, '/zatca/onboarding/renewal', otp);
}

/** An attempt whose key is installed has ended, even if the app stopped before it could delete the attempt. */
export function findInterruptedAttempt({ database, platform }: ServiceContext): OnboardingAttempt | undefined {
  const attempt = findAttempt(platform, getDevice(database).id);
  const chain = findChain(database);
  const installedKey = attempt && chain && findPrivateKey(platform, chain.keyId);
  return installedKey && equalBytes(installedKey, attempt.privateKey) ? undefined : attempt;
}

async function obtainCertificate(context: ServiceContext, csrPath: CsrPath, otp: string): Promise<void> {
  const { database, platform } = context;
  const deviceId = getDevice(database).id;
  const attempt = { otp, privateKey: findInterruptedAttempt(context)?.privateKey ?? generatePrivateKey(platform) };
  const previousKeyId = findChain(database)?.keyId;
  try {
    // A restored server must regain the earlier certificates first, so that the new one is its latest.
    await exchangeRecoveryToken(context, context.api);
    const certificate = await requestCertificate(context, csrPath, attempt);
    // No sale is signed with a certificate that the token lacks.
    await exchangeRecoveryToken(context, context.api);
    installCertificate(context, certificate, attempt.privateKey);
  } catch (error) {
    if (hasErrorCode(error, ...REFUSAL_CODES)) await deleteAttempt(platform, deviceId);
    throw error;
  }
  context.events.emit('syncRequested');
  await deleteAttempt(platform, deviceId);
  if (previousKeyId) await deletePrivateKey(platform, previousKeyId);
}

/** The server answers a repeated CSR with the certificate that it has already obtained for that key. */
async function requestCertificate(
  context: ServiceContext,
  csrPath: CsrPath,
  attempt: OnboardingAttempt
): Promise<string> {
  const { database, platform, session } = context;
  const { otp, privateKey } = attempt;
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  const device = getDevice(database);
  const seller = getCurrentSeller(database);
  const { environment, server_time } = await readData(context.api.GET('/zatca/onboarding'));

  const csr = encodeCsrAsPem(buildCsr({ environment, seller, device }, privateKey));
  saveAttempt(platform, device.id, attempt);
  const issued = await readData(api.POST(csrPath, { body: { otp, csr } }));
  if (issued.type === 'production') return issued.certificate;

  const signer = { certificate: parseCertificate(issued.certificate), privateKey };
  const documents = signComplianceDocuments(platform, seller, signer, decodeInstant(server_time));
  return (await readData(api.POST('/zatca/onboarding/compliance', { body: { documents } }))).certificate;
}

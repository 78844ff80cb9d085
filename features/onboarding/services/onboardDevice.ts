import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { parseCertificate } from '@/features/invoicing/services/certificate';
import { buildCsr, encodeCsrAsPem } from '@/features/invoicing/services/csr';
import { getCurrentSeller } from '@/features/invoicing/services/seller';
import { installCertificate } from '@/features/invoicing/services/signer';
import { generatePrivateKey } from '@/features/invoicing/services/signingKey';
import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { signComplianceDocuments } from './complianceDocuments';

/** Registers this device with ZATCA. Nothing is stored until the production certificate arrives. */
export async function onboardDevice(context: ServiceContext, otp: string): Promise<void> {
  const { database, platform, session } = context;
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  const seller = getCurrentSeller(database);
  const { environment } = await readData(context.api.GET('/zatca/onboarding'));

  const privateKey = generatePrivateKey(platform);
  const csr = encodeCsrAsPem(buildCsr({ environment, seller, device: getDevice(database) }, privateKey));
  const compliance = await readData(api.POST('/zatca/onboarding/csr', { body: { otp, csr } }));

  const documents = signComplianceDocuments(platform, seller, {
    certificate: parseCertificate(compliance.certificate),
    privateKey,
  });
  const production = await readData(api.POST('/zatca/onboarding/compliance', { body: { documents } }));

  installCertificate(context, production.certificate, privateKey);
  context.events.emit('syncRequested');
}

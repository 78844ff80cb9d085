import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate, Extensions, TBSCertificate, Validity, Version } from '@peculiar/asn1-x509';
import { base64 } from '@scure/base';

import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { buildCsr } from '@/features/invoicing/services/csr';
import { getCurrentSeller } from '@/features/invoicing/services/seller';
import { installCertificate } from '@/features/invoicing/services/signer';
import { generatePrivateKey, signMessage } from '@/features/invoicing/services/signingKey';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { DAY_MS } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';

const LIFETIME_MS = 365 * DAY_MS;

/** Onboards a device with a self-signed certificate, for use without a server. */
export function installThrowawayCertificate(context: ServiceContext): void {
  const { database, platform } = context;
  const privateKey = generatePrivateKey(platform);
  const csr = buildCsr(
    { environment: 'sandbox', seller: getCurrentSeller(database), device: getDevice(database) },
    privateKey
  );
  const { subject, subjectPKInfo, attributes } = csr.certificationRequestInfo;
  const now = platform.clock.getTime();
  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    serialNumber: Uint8Array.of(1, ...platform.crypto.generateBytes(18)).buffer,
    signature: csr.signatureAlgorithm,
    issuer: subject,
    subject,
    validity: new Validity({ notBefore: new Date(now), notAfter: new Date(now + LIFETIME_MS) }),
    subjectPublicKeyInfo: subjectPKInfo,
    extensions: AsnConvert.parse(requireValue(attributes[0]?.values[0], 'the extension request'), Extensions),
  });
  const signature = signMessage(new Uint8Array(AsnConvert.serialize(tbsCertificate)), privateKey);
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: csr.signatureAlgorithm,
    signatureValue: signature.slice().buffer,
  });
  installCertificate(context, base64.encode(new Uint8Array(AsnConvert.serialize(certificate))), privateKey);
}

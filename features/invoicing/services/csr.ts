/** The PKCS#10 request for a device certificate, with the attributes and order that ZATCA requires. */
import { Attributes, CertificationRequest, CertificationRequestInfo } from '@peculiar/asn1-csr';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { base64 } from '@scure/base';

import type { Schemas } from '@/shared/api/types';
import type { Seller } from '@/shared/database/schema/invoicing';
import { encodeUtf8 } from '@/shared/utils/text';

import { derivePublicKey, signMessage } from './signingKey';

const OIDS = {
  country: '2.5.4.6',
  organizationalUnit: '2.5.4.11',
  organization: '2.5.4.10',
  commonName: '2.5.4.3',
  surname: '2.5.4.4',
  userId: '0.9.2342.19200300.100.1.1',
  title: '2.5.4.12',
  registeredAddress: '2.5.4.26',
  businessCategory: '2.5.4.15',
  extensionRequest: '1.2.840.113549.1.9.14',
  templateName: '1.3.6.1.4.1.311.20.2',
  ecPublicKey: '1.2.840.10045.2.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
};
/** The DER encoding of OID 1.3.132.0.10. */
const SECP256K1_PARAMETERS = Uint8Array.of(0x06, 0x05, 0x2b, 0x81, 0x04, 0x00, 0x0a);
const TEMPLATE_NAMES = {
  sandbox: 'TSTZATCA-Code-Signing',
  simulation: 'PREZATCA-Code-Signing',
  production: 'ZATCA-Code-Signing',
};
const SIMPLIFIED_INVOICES_ONLY = '0100';
const MAX_SUBJECT_VALUE_BYTES = 64;

export interface CsrDetails {
  environment: Schemas['ZatcaEnvironment'];
  seller: Seller;
  device: { id: string; invoicePrefix: string };
}

export function buildCsr(details: CsrDetails, privateKey: Uint8Array): CertificationRequest {
  const certificationRequestInfo = new CertificationRequestInfo({
    subject: buildSubject(details),
    subjectPKInfo: new x509.SubjectPublicKeyInfo({
      algorithm: new x509.AlgorithmIdentifier({ algorithm: OIDS.ecPublicKey, parameters: SECP256K1_PARAMETERS.buffer }),
      subjectPublicKey: derivePublicKey(privateKey).slice().buffer,
    }),
    attributes: new Attributes([
      new x509.Attribute({ type: OIDS.extensionRequest, values: [AsnConvert.serialize(buildExtensions(details))] }),
    ]),
  });
  const signature = signMessage(new Uint8Array(AsnConvert.serialize(certificationRequestInfo)), privateKey);
  return new CertificationRequest({
    certificationRequestInfo,
    signatureAlgorithm: new x509.AlgorithmIdentifier({ algorithm: OIDS.ecdsaWithSha256 }),
    signature: signature.slice().buffer,
  });
}

export function encodeCsrAsPem(csr: CertificationRequest): string {
  const body = base64.encode(new Uint8Array(AsnConvert.serialize(csr))).replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN CERTIFICATE REQUEST-----\n${body}-----END CERTIFICATE REQUEST-----\n`;
}

function buildSubject({ seller, device }: CsrDetails): x509.Name {
  // Digit 11 marks a VAT group, whose members give their 10-digit TIN instead of a branch name.
  const isVatGroup = seller.vatNumber[10] === '1';
  return buildName([
    [OIDS.country, 'SA'],
    [OIDS.organizationalUnit, isVatGroup ? seller.vatNumber.slice(0, 10) : truncateSubjectValue(seller.branchName)],
    [OIDS.organization, truncateSubjectValue(seller.nameAr)],
    [OIDS.commonName, `Ghalla-${seller.vatNumber}-${device.invoicePrefix}`],
  ]);
}

function buildExtensions({ environment, seller, device }: CsrDetails): x509.Extensions {
  const directoryName = buildName([
    [OIDS.surname, `1-Ghalla|2-POS|3-${device.id}`],
    [OIDS.userId, seller.vatNumber],
    [OIDS.title, SIMPLIFIED_INVOICES_ONLY],
    [OIDS.registeredAddress, truncateSubjectValue(`${seller.buildingNumber} ${seller.street} ${seller.city}`)],
    [OIDS.businessCategory, 'Retail'],
  ]);
  return new x509.Extensions([
    buildExtension(OIDS.templateName, new x509.DirectoryString({ utf8String: TEMPLATE_NAMES[environment] })),
    buildExtension(
      x509.id_ce_subjectAltName,
      new x509.SubjectAlternativeName([new x509.GeneralName({ directoryName })])
    ),
  ]);
}

function buildExtension(oid: string, value: unknown): x509.Extension {
  return new x509.Extension({ extnID: oid, extnValue: new OctetString(AsnConvert.serialize(value)) });
}

function buildName(attributes: [oid: string, text: string][]): x509.Name {
  return new x509.Name(
    attributes.map(([type, text]) => {
      const value = new x509.AttributeValue(type === OIDS.country ? { printableString: text } : { utf8String: text });
      return new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type, value })]);
    })
  );
}

function truncateSubjectValue(text: string): string {
  const characters = [...text];
  while (encodeUtf8(characters.join('')).length > MAX_SUBJECT_VALUE_BYTES) characters.pop();
  return characters.join('');
}

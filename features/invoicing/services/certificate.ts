import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate, type Name } from '@peculiar/asn1-x509';
import { base64 } from '@scure/base';

import { encodeUtf8 } from '@/shared/utils/text';

const ATTRIBUTE_NAMES: Record<string, string> = {
  '2.5.4.3': 'CN',
  '2.5.4.6': 'C',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.10': 'O',
  '2.5.4.11': 'OU',
  '0.9.2342.19200300.100.1.25': 'DC',
};

/** The values of a certificate that appear in a signed document and its QR code. */
export interface CertificateDetails {
  /** Base64 of the DER certificate. */
  text: string;
  digest: string;
  issuerName: string;
  serialNumber: string;
  publicKeyInfo: Uint8Array;
  issuerSignature: Uint8Array;
}

export function parseCertificate(text: string): CertificateDetails {
  const { tbsCertificate, signatureValue } = AsnConvert.parse(base64.decode(text), Certificate);
  return {
    text,
    digest: computeXadesDigest(text),
    issuerName: formatName(tbsCertificate.issuer),
    serialNumber: BigInt(`0x${bytesToHex(new Uint8Array(tbsCertificate.serialNumber))}`).toString(),
    publicKeyInfo: new Uint8Array(AsnConvert.serialize(tbsCertificate.subjectPublicKeyInfo)),
    issuerSignature: new Uint8Array(signatureValue),
  };
}

/** ZATCA encodes these digests as base64 of the hexadecimal text, not of the bytes. */
export function computeXadesDigest(text: string): string {
  return base64.encode(encodeUtf8(bytesToHex(sha256(encodeUtf8(text)))));
}

function formatName(name: Name): string {
  const parts = Array.from(name, attributes =>
    Array.from(attributes, ({ type, value }) => `${ATTRIBUTE_NAMES[type] ?? type}=${value.toString()}`).join('+')
  );
  return parts.reverse().join(', ');
}

import { createPublicKey, verify } from 'node:crypto';

import { CertificationRequest } from '@peculiar/asn1-csr';
import { AsnConvert } from '@peculiar/asn1-schema';
import { DirectoryString, Extensions, type Name, SubjectAlternativeName } from '@peculiar/asn1-x509';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Seller } from '@/shared/database/schema/invoicing';

import { buildCsr, type CsrDetails, encodeCsrAsPem } from './csr';
import { getCurrentSeller } from './seller';

const PRIVATE_KEY = new Uint8Array(32).fill(7);

let seller: Seller;

beforeAll(async () => {
  seller = getCurrentSeller((await createOfflineDevice()).database);
});

function createCsr(sellerChange: Partial<Seller> = {}, environment: CsrDetails['environment'] = 'production') {
  const details = { environment, seller: { ...seller, ...sellerChange }, device: { id: 'id', invoicePrefix: 'BCDF' } };
  const pem = encodeCsrAsPem(buildCsr(details, PRIVATE_KEY));
  const csr = AsnConvert.parse(Buffer.from(pem.replace(/-----.*-----/g, ''), 'base64'), CertificationRequest);
  const { subject, attributes } = csr.certificationRequestInfo;
  return { csr, subject: listValues(subject), extensions: AsnConvert.parse(attributes[0]!.values[0]!, Extensions) };
}

function listValues(name: Name): string[] {
  return Array.from(name, attributes => attributes[0]!.value.toString());
}

test('OpenSSL verifies the request with its secp256k1 key', () => {
  const { certificationRequestInfo: info, signature } = createCsr().csr;
  const key = createPublicKey({
    key: Buffer.from(AsnConvert.serialize(info.subjectPKInfo)),
    format: 'der',
    type: 'spki',
  });
  expect(key.asymmetricKeyDetails?.namedCurve).toBe('secp256k1');
  expect(verify('sha256', Buffer.from(AsnConvert.serialize(info)), key, Buffer.from(signature))).toBe(true);
});

test('the subject is country, branch, taxpayer and device', () => {
  expect(createCsr().subject).toEqual(['SA', 'Olaya', 'مؤسسة الحصاد للخضار', 'Ghalla-399999999900003-BCDF']);
});

test('the alternative name identifies a unit that issues only simplified invoices', () => {
  const [name] = AsnConvert.parse(createCsr().extensions[1]!.extnValue, SubjectAlternativeName);
  expect(listValues(name!.directoryName!)).toEqual([
    '1-Ghalla|2-POS|3-id',
    '399999999900003',
    '0100',
    '2322 شارع العليا العام الرياض',
    'Retail',
  ]);
});

test.each([
  ['sandbox', 'TSTZATCA-Code-Signing'],
  ['simulation', 'PREZATCA-Code-Signing'],
  ['production', 'ZATCA-Code-Signing'],
] as const)('the %s environment names the template %s', (environment, expected) => {
  const [template] = createCsr({}, environment).extensions;
  expect(AsnConvert.parse(template!.extnValue, DirectoryString).utf8String).toBe(expected);
});

test('a VAT group gives a 10-digit TIN instead of the branch name', () => {
  expect(createCsr({ vatNumber: '312345678910003' }).subject[1]).toBe('3123456789');
});

test('a 98-byte company name is cut between characters and stays out of the common name', () => {
  const { subject } = createCsr({ nameAr: `1${'ش'.repeat(48)}1` });
  expect(subject.slice(2)).toEqual([`1${'ش'.repeat(31)}`, 'Ghalla-399999999900003-BCDF']);
});

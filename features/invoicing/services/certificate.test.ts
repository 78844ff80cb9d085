/** The vector was produced with Python's cryptography package. */
import { bytesToHex } from '@noble/hashes/utils.js';

import vector from '@/tests/vectors/certificate.json';

import { parseCertificate } from './certificate';

const details = parseCertificate(vector.text);

test('the issuer name lists its parts in reverse DER order', () => {
  expect(details.issuerName).toBe('CN=Test-CA, DC=extgazt, DC=gov, DC=local');
});

test('a 45-digit serial number keeps every digit', () => {
  expect(details.serialNumber).toBe('379112742831380471835263969587287663520528387');
});

test('the digest is base64 of the hexadecimal SHA-256 of the text', () => {
  expect(atob(details.digest)).toBe(vector.sha256);
});

test.each(['publicKeyInfo', 'issuerSignature'] as const)('%s is the raw DER value', field => {
  expect(bytesToHex(details[field])).toBe(vector[field]);
});

test('a truncated certificate is refused', () => {
  expect(() => parseCertificate(vector.text.slice(0, 200))).toThrow();
});

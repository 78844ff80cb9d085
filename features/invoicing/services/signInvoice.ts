import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import { formatSaudiTimestamp, type Instant } from '@/shared/utils/dates';
import { encodeMoney } from '@/shared/utils/money';
import { cleanText, encodeUtf8 } from '@/shared/utils/text';

import { type CertificateDetails, computeXadesDigest } from './certificate';
import { computeInvoiceTotals } from './invoiceAmounts';
import type { ChainPosition, InvoiceContent } from './invoiceContent';
import { buildAttachmentReference, buildInvoiceBody, buildInvoiceHeader, ROOT_START_TAG } from './invoiceXml';
import { encodeQrPayload } from './qrPayload';
import { buildSignatureExtension, SIGNATURE_REFERENCE } from './signatureXml';
import { signMessage } from './signingKey';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** The previous invoice hash (PIH) of the first document of a chain. */
export const INITIAL_PREVIOUS_HASH = computeXadesDigest('0');

export interface Signer {
  certificate: CertificateDetails;
  privateKey: Uint8Array;
}

export interface SignedInvoice {
  xml: string;
  invoiceHash: string;
  qrPayload: string;
}

export function signInvoice(
  content: InvoiceContent,
  position: ChainPosition,
  { certificate, privateKey }: Signer,
  signedAt: Instant
): SignedInvoice {
  const totals = computeInvoiceTotals(content.lines, content.discount);
  const header = buildInvoiceHeader(content, position);
  const body = buildInvoiceBody(content, totals);
  const digest = sha256(encodeUtf8(ROOT_START_TAG + header + body));
  const invoiceHash = base64.encode(digest);
  // Unlike standard XMLDSig, ZATCA signs the invoice hash and not ds:SignedInfo.
  const signature = base64.encode(signMessage(digest, privateKey));
  const qrPayload = encodeQrPayload([
    cleanText(content.seller.nameAr),
    content.seller.vatNumber,
    formatSaudiTimestamp(content.issuedAt),
    encodeMoney(totals.total),
    encodeMoney(totals.vat),
    invoiceHash,
    signature,
    certificate.publicKeyInfo,
    certificate.issuerSignature,
  ]);
  const extension = buildSignatureExtension({
    certificate,
    invoiceHash,
    signature,
    signingTime: formatSaudiTimestamp(signedAt),
  });
  const qrReference = buildAttachmentReference('QR', qrPayload);
  const xml = XML_DECLARATION + ROOT_START_TAG + extension + header + qrReference + SIGNATURE_REFERENCE + body;
  return { xml, invoiceHash, qrPayload };
}

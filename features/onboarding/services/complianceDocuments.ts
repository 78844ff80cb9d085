import type { InvoiceContent, InvoiceLine } from '@/features/invoicing/services/invoiceContent';
import { INITIAL_PREVIOUS_HASH, type Signer, signInvoice } from '@/features/invoicing/services/signInvoice';
import type { Seller } from '@/shared/database/schema/invoicing';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import type { Instant } from '@/shared/utils/dates';

const DOCUMENT_TYPES = ['invoice', 'credit_note', 'debit_note'] as const;
const SAMPLE_LINE: InvoiceLine = {
  nameAr: 'طماطم',
  nameEn: 'Tomatoes',
  sellMode: 'weight',
  quantity: 1000,
  discount: 0,
  total: 1150,
};
const SAMPLE_CORRECTION = { originalInvoiceNumber: 'COMPLIANCE-1', reason: 'فحص الامتثال | Compliance check' };

/** The three test documents that ZATCA requires before it issues a production certificate. They are not sales. */
export function signComplianceDocuments(
  platform: PlatformServices,
  seller: Seller,
  signer: Signer,
  issuedAt: Instant
): string[] {
  let previousHash = INITIAL_PREVIOUS_HASH;
  return DOCUMENT_TYPES.map((type, index) => {
    const icv = index + 1;
    const content: InvoiceContent = {
      type,
      invoiceNumber: `COMPLIANCE-${icv}`,
      issuedAt,
      seller,
      lines: [SAMPLE_LINE],
      discount: 0,
      paymentMethods: ['cash'],
      correction: type === 'invoice' ? undefined : SAMPLE_CORRECTION,
    };
    const signed = signInvoice(
      content,
      { documentId: platform.crypto.generateId(), icv, previousHash },
      signer,
      issuedAt
    );
    previousHash = signed.invoiceHash;
    return signed.xml;
  });
}

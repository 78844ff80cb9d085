import type { Schemas } from '@/shared/api/types';
import type { Seller } from '@/shared/database/schema/invoicing';
import type { Instant } from '@/shared/utils/dates';
import type { Halalas } from '@/shared/utils/money';
import type { SellMode, Thousandths } from '@/shared/utils/quantity';

/** Every amount includes VAT and is non-negative, on credit notes too. */
export interface InvoiceLine {
  nameAr: string;
  nameEn: string;
  sellMode: SellMode;
  quantity: Thousandths;
  discount: Halalas;
  /** After the line discount and before the cart discount. */
  total: Halalas;
}

/** What a simplified tax invoice or note says, apart from its position in the chain. */
export interface InvoiceContent {
  type: 'invoice' | 'credit_note' | 'debit_note';
  invoiceNumber: string;
  issuedAt: Instant;
  seller: Seller;
  lines: InvoiceLine[];
  /** The cart discount. */
  discount: Halalas;
  paymentMethods: Schemas['PaymentMethod'][];
  /** Required on a credit or debit note. */
  correction?: { originalInvoiceNumber: string; reason: string };
}

export interface ChainPosition {
  documentId: string;
  icv: number;
  previousHash: string;
}

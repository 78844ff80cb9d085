import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { findMember } from '@/features/auth/repositories/memberRepository';
import { getStore } from '@/features/stores/repositories/storeRepository';
import type { Database } from '@/shared/database/database';
import type { Seller } from '@/shared/database/schema/invoicing';
import { formatDateTime, type Instant } from '@/shared/utils/dates';
import { formatMoney, type Halalas } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import type { Sale, SaleLine } from '../repositories/saleRepository';
import {
  buildAmountRow,
  buildTextRow,
  formatLabelledValue,
  type Printout,
  type PrintoutRow,
  translateBilingual,
} from './printout';
import { getReceipt } from './receipt';

/** Every field that ZATCA requires on a printed simplified invoice or credit note, in Arabic and English. */
export function buildReceiptPrintout(database: Database, saleId: string): Printout {
  const { sale, document, change } = getReceipt(database, saleId);
  const { seller } = document;
  const cashierName = findMember(database, sale.cashierId)?.name ?? '';
  return {
    fileName: sale.invoiceNumber,
    title: translateBilingual(`sales.receipt.titles.${sale.type}`),
    storeName: { ar: seller.nameAr, en: seller.nameEn },
    headerLines: buildSellerLines(seller),
    sections: [
      buildIdentityRows(sale, document.issuedAt),
      [buildTextRow('sales.receipt.amountIncludesVat', '', 'caption'), ...sale.lines.map(buildLineRow)],
      [...buildTotalRows(sale), ...buildPaymentRows(sale, change)],
    ],
    qrPayload: document.qrPayload,
    footerCaptions: [seller.branchName, getDevice(database).label, cashierName],
    footer: getStore(database).receiptFooter,
  };
}

function buildSellerLines(seller: Seller): string[][] {
  const country = translateBilingual('sales.receipt.country').ar;
  const address = [
    `${seller.buildingNumber} ${seller.street}`,
    seller.district,
    `${seller.city} ${seller.postalCode}`,
    country,
  ];
  return [
    [address.join('، ')],
    [formatLabelledValue('sales.receipt.vatNumber', seller.vatNumber)],
    [formatLabelledValue('sales.receipt.crNumber', seller.crNumber)],
  ];
}

function buildIdentityRows(
  { type, invoiceNumber, originalInvoiceNumber, reason }: Sale,
  issuedAt: Instant
): PrintoutRow[] {
  const rows = [
    buildTextRow(`sales.receipt.numbers.${type}`, invoiceNumber, 'caption'),
    buildTextRow('sales.receipt.date', formatDateTime(issuedAt), 'caption'),
  ];
  if (originalInvoiceNumber) rows.push(buildTextRow('sales.receipt.originalInvoice', originalInvoiceNumber, 'caption'));
  if (reason) rows.push({ ...buildTextRow('sales.refund.reason', '', 'caption'), details: [reason] });
  return rows;
}

function buildLineRow(line: SaleLine): PrintoutRow {
  const quantity = formatQuantity(line.quantity, line.sellMode) + (line.sellMode === 'weight' ? ' kg' : '');
  const details = [
    forceLeftToRight(`${quantity} × ${formatMoney(line.unitPrice)}`),
    formatLabelledValue('sales.receipt.vatRate', '15%'),
  ];
  if (line.discount > 0) details.push(formatLabelledValue('sales.receipt.discount', formatMoney(line.discount)));
  return { label: { ar: line.nameAr, en: line.nameEn }, value: formatMoney(line.total), details };
}

function buildTotalRows(sale: Sale): PrintoutRow[] {
  return [
    ...(sale.discount > 0 ? [buildAmountRow('sales.receipt.discount', -sale.discount)] : []),
    buildAmountRow('sales.receipt.subtotal', sale.subtotal),
    buildAmountRow('sales.receipt.vat', sale.vat),
    buildAmountRow('sales.receipt.totalWithVat', sale.total),
    buildAmountRow(`sales.receipt.amountsDue.${sale.type}`, sale.total, 'total'),
  ];
}

function buildPaymentRows(sale: Sale, change: Halalas): PrintoutRow[] {
  const rows = sale.payments.map(({ method, amount, tendered, cardReference }) => ({
    ...buildAmountRow(`common.paymentMethods.${method}`, tendered ?? amount),
    details: cardReference ? [formatLabelledValue('sales.receipt.cardReference', cardReference)] : undefined,
  }));
  return change > 0 ? [...rows, buildAmountRow('common.change', change)] : rows;
}

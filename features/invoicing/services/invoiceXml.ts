/**
 * The hashed part of a UBL invoice, written directly in canonical form (C14N 1.1) so that the device needs no XML
 * parser: attributes sorted and double-quoted, no self-closing elements, and only &, < and > escaped.
 */
import type { Seller } from '@/shared/database/schema/invoicing';
import { formatSaudiTimestamp } from '@/shared/utils/dates';
import { encodeMoney, type Halalas, subtractVat } from '@/shared/utils/money';
import { encodeQuantity } from '@/shared/utils/quantity';
import { cleanText, escapeMarkup } from '@/shared/utils/text';

import { allocateLineVat, type InvoiceTotals } from './invoiceAmounts';
import type { ChainPosition, InvoiceContent, InvoiceLine } from './invoiceContent';

export const ROOT_START_TAG =
  '<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2"' +
  ' xmlns:cac="urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2"' +
  ' xmlns:cbc="urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2"' +
  ' xmlns:ext="urn:oasis:names:specification:ubl:schema:xsd:CommonExtensionComponents-2">';

const TYPE_CODES = { invoice: '388', credit_note: '381', debit_note: '383' };
const PAYMENT_MEANS_CODES = { cash: '10', card: '48' };
const UNIT_CODES = { weight: 'KGM', unit: 'PCE' };
const VAT_SCHEME = buildGroup('TaxScheme', buildField('ID', 'VAT'));
const STANDARD_RATE = buildField('ID', 'S') + buildField('Percent', '15.00') + VAT_SCHEME;

/** The elements between the signature extension and the QR reference. */
export function buildInvoiceHeader(content: InvoiceContent, position: ChainPosition): string {
  const [date = '', time = ''] = formatSaudiTimestamp(content.issuedAt).split('T');
  const originalNumber = content.correction?.originalInvoiceNumber;
  return [
    buildField('ProfileID', 'reporting:1.0'),
    buildTextField('ID', content.invoiceNumber),
    buildField('UUID', position.documentId),
    buildField('IssueDate', date),
    buildField('IssueTime', time),
    buildField('InvoiceTypeCode', TYPE_CODES[content.type], ' name="0200000"'),
    buildField('DocumentCurrencyCode', 'SAR'),
    buildField('TaxCurrencyCode', 'SAR'),
    originalNumber
      ? buildGroup('BillingReference', buildGroup('InvoiceDocumentReference', buildTextField('ID', originalNumber)))
      : '',
    buildGroup('AdditionalDocumentReference', buildField('ID', 'ICV'), buildField('UUID', String(position.icv))),
    buildAttachmentReference('PIH', position.previousHash),
  ].join('');
}

/** The elements after cac:Signature, and the end tag of the root. */
export function buildInvoiceBody(content: InvoiceContent, totals: InvoiceTotals): string {
  const linesNet = subtractVat(totals.total + content.discount);
  const allowance = linesNet - totals.subtotal;
  const taxAmount = buildAmount('TaxAmount', totals.vat);
  const taxCategory = buildGroup('TaxCategory', STANDARD_RATE);
  return [
    buildSeller(content.seller),
    buildGroup('AccountingCustomerParty'),
    buildPaymentMeans(content),
    buildAllowance(allowance, taxCategory),
    buildGroup('TaxTotal', taxAmount),
    buildGroup(
      'TaxTotal',
      taxAmount,
      buildGroup('TaxSubtotal', buildAmount('TaxableAmount', totals.subtotal), taxAmount, taxCategory)
    ),
    buildGroup(
      'LegalMonetaryTotal',
      buildAmount('LineExtensionAmount', linesNet),
      buildAmount('TaxExclusiveAmount', totals.subtotal),
      buildAmount('TaxInclusiveAmount', totals.total),
      buildAmount('AllowanceTotalAmount', allowance),
      buildAmount('PayableAmount', totals.total)
    ),
    ...allocateLineVat(content.lines).map(buildLine),
    '</Invoice>',
  ].join('');
}

export function buildAttachmentReference(id: 'PIH' | 'QR', value: string): string {
  const attachment = buildGroup(
    'Attachment',
    buildField('EmbeddedDocumentBinaryObject', value, ' mimeCode="text/plain"')
  );
  return buildGroup('AdditionalDocumentReference', buildField('ID', id), attachment);
}

function buildSeller(seller: Seller): string {
  // A unified national number starts with 7. Any other number is a commercial registration.
  const idScheme = seller.crNumber.startsWith('7') ? '700' : 'CRN';
  const party = buildGroup(
    'Party',
    buildGroup('PartyIdentification', buildField('ID', seller.crNumber, ` schemeID="${idScheme}"`)),
    buildGroup(
      'PostalAddress',
      buildTextField('StreetName', seller.street),
      buildTextField('BuildingNumber', seller.buildingNumber),
      buildTextField('CitySubdivisionName', seller.district),
      buildTextField('CityName', seller.city),
      buildTextField('PostalZone', seller.postalCode),
      buildGroup('Country', buildField('IdentificationCode', 'SA'))
    ),
    buildGroup('PartyTaxScheme', buildTextField('CompanyID', seller.vatNumber), VAT_SCHEME),
    buildGroup('PartyLegalEntity', buildTextField('RegistrationName', seller.nameAr))
  );
  return buildGroup('AccountingSupplierParty', party);
}

function buildPaymentMeans({ paymentMethods, correction }: InvoiceContent): string {
  // BR-KSA-17: a note states its reason in every PaymentMeans, so a note with nothing to pay still needs one.
  const methods = paymentMethods.length > 0 ? [...new Set(paymentMethods)] : (['cash'] as const);
  const reason = correction ? buildTextField('InstructionNote', correction.reason) : '';
  return methods
    .map(method => buildGroup('PaymentMeans', buildField('PaymentMeansCode', PAYMENT_MEANS_CODES[method]), reason))
    .join('');
}

function buildLine(line: InvoiceLine & { vat: Halalas }, index: number): string {
  const net = line.total - line.vat;
  const allowance = subtractVat(line.discount);
  const quantity = encodeQuantity(line.quantity);
  const unitCode = ` unitCode="${UNIT_CODES[line.sellMode]}"`;
  return buildGroup(
    'InvoiceLine',
    buildField('ID', String(index + 1)),
    buildField('InvoicedQuantity', quantity, unitCode),
    buildAmount('LineExtensionAmount', net),
    buildAllowance(allowance),
    buildGroup('TaxTotal', buildAmount('TaxAmount', line.vat), buildAmount('RoundingAmount', line.total)),
    buildGroup('Item', buildTextField('Name', getItemName(line)), buildGroup('ClassifiedTaxCategory', STANDARD_RATE)),
    // The net price of the whole quantity. A net price per kg, rounded to halalas, would not multiply back to `net`.
    buildGroup('Price', buildAmount('PriceAmount', net + allowance), buildField('BaseQuantity', quantity, unitCode))
  );
}

/** BR-KSA-F-06-C19: an item name has at least three characters and is not only digits. */
function getItemName({ nameAr, nameEn }: InvoiceLine): string {
  const name = [nameAr, nameEn].map(cleanText).filter(Boolean).join(' | ');
  return [...name].length >= 3 && /\p{L}/u.test(name) ? name : `صنف ${name}`;
}

function buildAllowance(amount: Halalas, taxCategory = ''): string {
  if (amount === 0) return '';
  return buildGroup(
    'AllowanceCharge',
    buildField('ChargeIndicator', 'false'),
    buildField('AllowanceChargeReasonCode', '95'),
    buildField('AllowanceChargeReason', 'Discount'),
    buildAmount('Amount', amount),
    taxCategory
  );
}

function buildGroup(name: string, ...children: string[]): string {
  return `<cac:${name}>${children.join('')}</cac:${name}>`;
}

function buildField(name: string, markup: string, attributes = ''): string {
  return `<cbc:${name}${attributes}>${markup}</cbc:${name}>`;
}

function buildTextField(name: string, userText: string): string {
  return buildField(name, escapeMarkup(cleanText(userText)));
}

function buildAmount(name: string, amount: Halalas): string {
  return buildField(name, encodeMoney(amount), ' currencyID="SAR"');
}

/** Most inputs are modelled on public bug reports against other ZATCA implementations. */
import { createHash } from 'node:crypto';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addToCart } from '@/features/sales/services/cartEditing';
import { storeDetailsSchema } from '@/features/stores/services/sellerFields';
import { parseQrTags } from '@/tests/helpers/qrCode';
import { listElementTexts } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { getChain } from '../repositories/chainRepository';
import type { InvoiceContent, InvoiceLine } from './invoiceContent';
import { getCurrentSeller } from './seller';
import { loadSigner } from './signer';
import { INITIAL_PREVIOUS_HASH, signInvoice } from './signInvoice';

const AFTER_SAUDI_MIDNIGHT = Date.parse('2026-02-17T22:30:00Z');

let device: ActiveDevice;

beforeAll(async () => {
  device = await createOfflineDevice();
});

function buildLine(total: number, overrides: Partial<InvoiceLine> = {}): InvoiceLine {
  return { nameAr: 'تمر', nameEn: 'Dates', sellMode: 'unit', quantity: 1000, discount: 0, total, ...overrides };
}

function signLines(lines: InvoiceLine[], overrides: Partial<InvoiceContent> = {}) {
  const content: InvoiceContent = {
    type: 'invoice',
    invoiceNumber: 'TEST-000001',
    issuedAt: AFTER_SAUDI_MIDNIGHT,
    seller: getCurrentSeller(device.database),
    lines,
    discount: 0,
    paymentMethods: ['cash'],
    ...overrides,
  };
  const position = { documentId: 'id', icv: 1, previousHash: INITIAL_PREVIOUS_HASH };
  const signer = loadSigner(device, getChain(device.database));
  const { xml, qrPayload } = signInvoice(content, position, signer, content.issuedAt);
  return { xml, qrTags: parseQrTags(qrPayload), listTexts: (name: string) => listElementTexts(xml, `cbc:${name}`) };
}

function signAsSeller(nameAr: string) {
  return signLines([buildLine(1_00)], { seller: { ...getCurrentSeller(device.database), nameAr } });
}

describe('amounts', () => {
  test('7 × 200.00 has a line net of 1217.39, priced for the whole quantity', () => {
    const { listTexts } = signLines([buildLine(1400_00, { quantity: 7000 })]);
    expect(listTexts('LineExtensionAmount')).toEqual(['1217.39', '1217.39']);
    expect([...listTexts('PriceAmount'), ...listTexts('BaseQuantity')]).toEqual(['1217.39', '7.000']);
  });

  test('the nets of 58.00 and 288.00 sum to the document net of 300.87', () => {
    const { listTexts } = signLines([buildLine(58_00), buildLine(288_00)]);
    expect(listTexts('LineExtensionAmount')).toEqual(['300.87', '50.43', '250.44']);
  });

  test('10.95 and 65.75 carry VAT of 10.00 on the receipt, in the XML and in the QR code', () => {
    addToCart(device, addProduct(device, { price: 10_95 }), 1000);
    const receipt = sellProduct(device, addProduct(device, { nameAr: 'تمر', price: 65_75 }), 1000);
    const { xml, qrPayload } = receipt.document;
    const [taxAmount] = listElementTexts(xml, 'cbc:TaxAmount');
    expect([receipt.sale.vat, taxAmount, parseQrTags(qrPayload)[5]]).toEqual([10_00, '10.00', '10.00']);
  });

  test('30 lines with a net of 212251.17 give one document tax amount', () => {
    const { listTexts } = signLines([...Array.from({ length: 29 }, () => buildLine(8136_29)), buildLine(8136_44)]);
    expect(listTexts('TaxExclusiveAmount')).toEqual(['212251.17']);
    expect(listTexts('TaxAmount').slice(0, 3)).toEqual(['31837.68', '31837.68', '31837.68']);
  });

  test('the VAT on a net of 20000.50 is rounded up to 3000.08', () => {
    const { listTexts } = signLines([buildLine(23000_58)]);
    expect([listTexts('TaxExclusiveAmount')[0], listTexts('TaxAmount')[0]]).toEqual(['20000.50', '3000.08']);
  });

  test('a discount of the whole cart leaves totals of 0.00 and no negative amount', () => {
    const { xml, listTexts } = signLines([buildLine(19_00), buildLine(12_00)], { discount: 31_00 });
    const names = ['TaxAmount', 'TaxableAmount', 'TaxExclusiveAmount', 'TaxInclusiveAmount', 'PayableAmount'];
    expect(names.map(name => listTexts(name)[0])).toEqual(names.map(() => '0.00'));
    expect(xml).not.toContain('"SAR">-');
  });
});

describe('time', () => {
  test('a sale at 01:30 Saudi time has the Saudi date', () => {
    expect(signLines([buildLine(1_00)]).listTexts('IssueDate')).toEqual(['2026-02-18']);
  });

  test('the QR time is Saudi time without a suffix', () => {
    expect(signLines([buildLine(1_00)]).qrTags[3]).toBe('2026-02-18T01:30:00');
  });
});

describe('text', () => {
  test.each([
    ['</cbc:Name><a b="c">&amp;\'', '&lt;/cbc:Name&gt;&lt;a b="c"&gt;&amp;amp;\''],
    ['a\0b\r\nc\ud800\uffff🍅', 'ab\nc🍅'],
    ['x]]>$&', 'x]]&gt;$&amp;'],
    ['خس', 'صنف خس'],
    ['1234', 'صنف 1234'],
  ])('the item name %j is written as %j', (nameAr, expected) => {
    expect(signLines([buildLine(1_00, { nameAr, nameEn: '' })]).listTexts('Name')).toEqual([expected]);
  });

  test('the seller name is escaped in the XML and literal in the QR code', () => {
    const { listTexts, qrTags } = signAsSeller('علي & <أولاده>');
    expect([...listTexts('RegistrationName'), qrTags[1]]).toEqual(['علي &amp; &lt;أولاده&gt;', 'علي & <أولاده>']);
  });

  test('a note states its escaped reason in every payment means', () => {
    const correction = { originalInvoiceNumber: 'TEST-000001', reason: 'a<b' };
    const note = signLines([buildLine(1_00)], { type: 'credit_note', paymentMethods: ['cash', 'card'], correction });
    expect(note.listTexts('InstructionNote')).toEqual(['a&lt;b', 'a&lt;b']);
  });

  test('a seller name of 64 Arabic letters is refused at setup and never reaches a QR code', () => {
    const name = 'ش'.repeat(64);
    expect(storeDetailsSchema.shape.legal_name_ar.safeParse(name).success).toBe(false);
    expect(() => signAsSeller(name)).toThrow('QR tag 1 has 128 bytes');
  });
});

test('SignedProperties is hashed with the whitespace that is sent', () => {
  const { xml } = signLines([buildLine(1_00)]);
  const digestInput = /<xades:SignedProperties.*<\/xades:SignedProperties>/s
    .exec(xml)![0]
    .replace('<xades:SignedProperties', '$& xmlns:xades="http://uri.etsi.org/01903/v1.3.2#"')
    .replace(/<ds:\w+/g, '$& xmlns:ds="http://www.w3.org/2000/09/xmldsig#"');
  expect(listElementTexts(xml, 'ds:DigestValue')[1]).toBe(btoa(createHash('sha256').update(digestInput).digest('hex')));
});

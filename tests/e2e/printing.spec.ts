import { expect, type Page, test } from '@playwright/test';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import {
  PAPER_SIZES,
  type PaperSize,
  updatePrinterSettings,
} from '@/features/sales/repositories/printerSettingsRepository';
import { addToCart } from '@/features/sales/services/cartEditing';
import { buildPrintablePage } from '@/features/sales/services/printing';
import { buildReceiptPrintout } from '@/features/sales/services/receiptPrintout';
import { stores } from '@/shared/database/schema/stores';

import { readQrCode, simulateThermalPrint } from '../helpers/qrCode';
import { addProduct, payCartInCash } from '../helpers/selling';

const CSS_PIXELS_PER_INCH = 96;
const POINTS_PER_INCH = 72;
const PRINT_HEAD_DOTS = 384;
/** The seller name is the only long field of a QR payload, and 63 Arabic letters are its limit. */
const SELLER_NAMES = { typical: 'مؤسسة الحصاد للخضار', longest: 'م'.repeat(63) };

test.use({ deviceScaleFactor: 203 / CSS_PIXELS_PER_INCH });

async function renderReceipt(page: Page, paperSize: PaperSize, lineCount: number, legalNameAr = SELLER_NAMES.typical) {
  const device = await createOfflineDevice();
  device.database.update(stores).set({ legalNameAr, receiptFooter: 'شكرًا لزيارتكم\nThank you' }).run();
  updatePrinterSettings(device.database, { paperSize });
  const product = addProduct(device, { nameAr: 'تمر سكري مفتل فاخر', nameEn: 'Premium Sukkari Mufattal dates' });
  for (let index = 0; index < lineCount; index++) addToCart(device, product, 1250, 13);
  const { sale, document } = payCartInCash(device);
  const printable = await buildPrintablePage(device, buildReceiptPrintout(device.database, sale.id));
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({
    width: Math.round((printable.widthPoints * CSS_PIXELS_PER_INCH) / POINTS_PER_INCH),
    height: 600,
  });
  await page.setContent(printable.html);
  return { printable, qrPayload: document.qrPayload };
}

for (const [kind, sellerName] of Object.entries(SELLER_NAMES)) {
  test(`the ${kind} QR code decodes at 203 dpi on 58 mm paper`, async ({ page }) => {
    const { qrPayload } = await renderReceipt(page, '58mm', 1, sellerName);
    const print = simulateThermalPrint(await page.screenshot({ fullPage: true }), PRINT_HEAD_DOTS);
    expect(readQrCode(print)).toBe(qrPayload);
  });
}

for (const paperSize of PAPER_SIZES) {
  for (const lineCount of paperSize === 'a4' ? [5] : [1, 40]) {
    test(`a receipt of ${lineCount} lines is a one-page PDF on ${paperSize} paper`, async ({ page }) => {
      const { widthPoints, heightPoints } = (await renderReceipt(page, paperSize, lineCount)).printable;
      const pdf = await page.pdf({
        path: test.info().outputPath('receipt.pdf'),
        width: `${widthPoints / POINTS_PER_INCH}in`,
        height: `${heightPoints / POINTS_PER_INCH}in`,
      });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }
}

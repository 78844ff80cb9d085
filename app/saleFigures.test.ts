/** Follows the figures of one sale from the cart through the invoice and the server to the exported report. */
import { buildCsvFile } from '@/features/reports/services/csvFile';
import { buildOverviewTable } from '@/features/reports/services/csvTables';
import { fetchOverview } from '@/features/reports/services/reportApi';
import { addToCart } from '@/features/sales/services/cartEditing';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createTranslator } from '@/shared/locales/i18n';
import { encodeMoney } from '@/shared/utils/money';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { parseQrTags } from '@/tests/helpers/qrCode';
import { addProduct, payCartInCash } from '@/tests/helpers/selling';

test.each([
  { grams: 575, price: 3_80, weight: '0.575', total: '2.19' },
  { grams: 350, price: 8_50, weight: '0.350', total: '2.98' },
  { grams: 1238, price: 8_50, weight: '1.238', total: '10.52' },
])('$weight kg totals $total in the cart, XML, QR code, report and CSV', async ({ grams, price, weight, total }) => {
  const device = await createOnlineDevice();
  const cart = addToCart(device, addProduct(device, { price }), grams);
  const { document } = payCartInCash(device);
  await runSyncCycle(device);
  const report = await fetchOverview(device, { period: 'week', branchId: undefined });
  const csv = new TextDecoder().decode(buildCsvFile(buildOverviewTable(createTranslator('en').t, report)).bytes);

  expect(encodeMoney(computeCartTotals(cart).total)).toBe(total);
  expect(document.xml).toContain(`>${weight}</cbc:InvoicedQuantity>`);
  expect(document.xml).toContain(`>${total}</cbc:PayableAmount>`);
  expect(parseQrTags(document.qrPayload)[4]).toBe(total);
  expect(report).toMatchObject({ sales: { net_sales: total }, top_items: [{ quantity: weight, net_sales: total }] });
  expect(csv).toContain(`Tomatoes,kg,${weight},${total}`);
});

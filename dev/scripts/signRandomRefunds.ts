/** Signs seeded discounted sales with split payments, then voids or partly returns each, into one chain of XML files. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { createProduct } from '@/features/catalog/services/saveProduct';
import { addToCart, setCartDiscount } from '@/features/sales/services/cartEditing';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { completeSale } from '@/features/sales/services/completeSale';
import { getRefundableSale } from '@/features/sales/services/refundableSale';
import { getReturnableQuantity } from '@/features/sales/services/refundAmounts';
import { refundSale } from '@/features/sales/services/refundSale';
import { documents } from '@/shared/database/schema/invoicing';
import { multiplyByRatio } from '@/shared/utils/decimal';
import { multiplyPrice } from '@/shared/utils/money';
import { QUANTITY_SCALE } from '@/shared/utils/quantity';

import { type ActiveDevice, createOfflineDevice } from '../standIns/offlineDevice';
import { resolveArgumentPath, runScript } from './commandLine';

const QUANTITY_STEPS = { weight: 1, unit: QUANTITY_SCALE };

const percent = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 100 }));
const line = fc.record({
  sellMode: fc.constantFrom('weight', 'unit'),
  stepCount: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 5000 })),
  price: fc.integer({ min: 1, max: 80_00 }),
  discountPercent: percent,
});
const scenario = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 6 }),
  discountPercent: percent,
  cardPercent: percent,
  reason: fc.constantFrom('جودة رديئة | Poor quality', 'x', '7', '<b>"تالف" & ]]>'),
  method: fc.constantFrom('cash', 'card'),
  /** Each entry returns a percentage of what is left of each line. Without entries the sale is voided. */
  returns: fc.array(fc.array(percent, { minLength: 6, maxLength: 6 }), { maxLength: 3 }),
});

type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

function sellScenario(device: ActiveDevice, { lines, discountPercent, cardPercent }: Scenario): string {
  let linesTotal = 0;
  for (const { sellMode, stepCount, price, discountPercent: linePercent } of lines) {
    const product = createProduct(device, device.actor, { nameAr: 'طماطم', nameEn: 'Tomatoes', sellMode, price });
    const quantity = stepCount * QUANTITY_STEPS[sellMode];
    const discount = multiplyByRatio(multiplyPrice(price, quantity), linePercent, 100);
    linesTotal = computeCartTotals(addToCart(device, product, quantity, discount)).total;
  }
  const cart = setCartDiscount(device, multiplyByRatio(linesTotal, discountPercent, 100));
  const { total } = computeCartTotals(cart);
  const cardAmount = multiplyByRatio(total, cardPercent, 100);
  const payments = [
    { method: 'cash', amount: total - cardAmount, tendered: total, cardReference: null } as const,
    { method: 'card', amount: cardAmount, tendered: null, cardReference: null } as const,
  ];
  completeSale(device, {
    cartId: cart.id,
    cashierId: device.actor.actorId,
    payments: payments.filter(payment => payment.amount > 0),
  });
  return cart.id;
}

function refundScenario(device: ActiveDevice, saleId: string, { returns, reason, method }: Scenario): void {
  const buildDetails = () => ({ creditNoteId: device.platform.crypto.generateId(), saleId, reason, wasteReason: null });
  if (returns.length === 0) refundSale(device, device.actor, { ...buildDetails(), isVoid: true, method: 'original' });
  for (const percents of returns) {
    const quantities = getRefundableSale(device.database, saleId).lines.map((soldLine, index) => {
      const step = QUANTITY_STEPS[soldLine.sellMode];
      return multiplyByRatio(getReturnableQuantity(soldLine) / step, percents[index] ?? 0, 100) * step;
    });
    if (quantities.some(Boolean))
      refundSale(device, device.actor, { ...buildDetails(), isVoid: false, method, quantities });
  }
}

runScript(async () => {
  const [saleCount, seed, outputArgument] = process.argv.slice(2);
  if (!outputArgument) throw new Error('Usage: signRandomRefunds.ts SALE_COUNT SEED OUTPUT_DIRECTORY');
  const device = await createOfflineDevice();
  for (const sample of await fc.sample(scenario, { numRuns: Number(saleCount), seed: Number(seed) })) {
    refundScenario(device, sellScenario(device, sample), sample);
  }
  const outputDirectory = resolveArgumentPath(outputArgument);
  const rows = device.database.select().from(documents).all();
  mkdirSync(outputDirectory, { recursive: true });
  for (const { invoiceNumber, xml } of rows) writeFileSync(path.join(outputDirectory, `${invoiceNumber}.xml`), xml);
  console.log(`Wrote ${rows.length} documents to ${outputDirectory}`);
});

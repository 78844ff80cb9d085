/** Completes each cart of a JSON file through the app's sale code, with no server, and writes one XML file per sale. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createProduct } from '@/features/catalog/services/saveProduct';
import { getLatestDocument, type IssuedDocument } from '@/features/invoicing/repositories/documentRepository';
import { addToCart, setCartDiscount } from '@/features/sales/services/cartEditing';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { completeSale } from '@/features/sales/services/completeSale';
import { RuleError } from '@/shared/utils/errors';
import { parseMoney } from '@/shared/utils/money';
import { parseQuantity } from '@/shared/utils/quantity';

import { type ActiveDevice, createOfflineDevice } from '../standIns/offlineDevice';
import { resolveArgumentPath, runScript } from './commandLine';

const moneySchema = z.string().transform(parseMoney).pipe(z.number('Expected an amount with at most 2 decimals'));
const quantitySchema = z
  .string()
  .transform(parseQuantity)
  .pipe(z.number('Expected a quantity with at most 3 decimals'));
const lineSchema = z.object({
  nameAr: z.string().min(1),
  nameEn: z.string().default(''),
  sellMode: z.enum(['weight', 'unit']),
  price: moneySchema,
  quantity: quantitySchema,
  discount: moneySchema.default(0),
});
const cartSchema = z.object({ lines: z.array(lineSchema).min(1), discount: moneySchema.default(0) });

type CartInput = z.output<typeof cartSchema>;

function readCarts(inputPath: string): CartInput[] {
  const result = z.array(cartSchema).safeParse(JSON.parse(new TextDecoder().decode(readFileSync(inputPath))));
  if (!result.success) throw new Error(`${inputPath}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function sellCart(device: ActiveDevice, input: CartInput, index: number): IssuedDocument {
  try {
    for (const { quantity, discount, ...fields } of input.lines) {
      addToCart(device, createProduct(device, device.actor, fields), quantity, discount);
    }
    const cart = setCartDiscount(device, input.discount);
    const { total } = computeCartTotals(cart);
    completeSale(device, {
      cartId: cart.id,
      cashierId: device.actor.actorId,
      payments: [{ method: 'cash', amount: total, tendered: total, cardReference: null }],
    });
    return getLatestDocument(device.database, cart.id);
  } catch (error) {
    throw error instanceof RuleError ? new Error(`Cart at index ${index}: ${error.message}`, { cause: error }) : error;
  }
}

runScript(async () => {
  const [inputPath, outputDirectory] = process.argv.slice(2).map(resolveArgumentPath);
  if (!inputPath || !outputDirectory) throw new Error('Usage: npm run sign-carts -- CARTS.json OUTPUT_DIRECTORY');
  const device = await createOfflineDevice();
  const documents = readCarts(inputPath).map((cart, index) => sellCart(device, cart, index));
  mkdirSync(outputDirectory, { recursive: true });
  for (const { invoiceNumber, xml } of documents)
    writeFileSync(path.join(outputDirectory, `${invoiceNumber}.xml`), xml);
  console.log(`Wrote ${documents.length} invoices to ${outputDirectory}`);
});

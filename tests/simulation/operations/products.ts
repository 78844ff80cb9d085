import { SCOPES_BY_PRECEDENCE } from '@/features/catalog/repositories/priceRepository';
import { listActiveProducts, type Product } from '@/features/catalog/repositories/productRepository';
import { changePrices } from '@/features/catalog/services/changePrices';
import { QUANTITY_SCALE, type SellMode, type Thousandths } from '@/shared/utils/quantity';
import { addProduct } from '@/tests/helpers/selling';

import type { Random } from '../Random';
import type { Step } from '../simulationState';

export interface ProductEntry {
  product: Product;
  productId: string;
  quantity: Thousandths;
}

/** Draws one to three different products of the device, each with a quantity. */
export function drawEntries({ device, random }: Step, maxQuantity: Thousandths): ProductEntry[] {
  return random.drawItems(listActiveProducts(device.app.database), random.drawInteger(1, 3)).map(product => ({
    product,
    productId: product.id,
    quantity: drawQuantity(random, product.sellMode, maxQuantity),
  }));
}

export function drawQuantity(random: Random, sellMode: SellMode, maxQuantity: Thousandths): Thousandths {
  const increment = sellMode === 'unit' ? QUANTITY_SCALE : 1;
  return maxQuantity === 0 ? 0 : increment * random.drawInteger(1, maxQuantity / increment);
}

export function createProduct({ device, random, index }: Step): void {
  const sellMode = random.drawItem<SellMode>(['weight', 'unit']);
  addProduct(device.app, { nameEn: `Product ${index}`, sellMode, price: random.drawInteger(50, 40_00) });
}

export function repriceProducts(step: Step): void {
  const { device, random } = step;
  const changes = drawEntries(step, 0).map(({ productId }) => ({ productId, newPrice: random.drawInteger(50, 40_00) }));
  changePrices(device.app, device.app.actor, changes, random.drawItem(SCOPES_BY_PRECEDENCE));
}

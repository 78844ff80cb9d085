import { listActiveProducts, type Product } from '@/features/catalog/repositories/productRepository';
import { getAllStockLevels } from '@/features/inventory/repositories/stockRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import type { Actor } from '@/shared/database/outbox';
import { splitIntoChunks } from '@/shared/utils/chunks';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import type { Purchase } from '../repositories/purchaseRepository';
import { listLastLines } from '../repositories/receivedLineRepository';
import { findSalesRates } from '../repositories/salesRateRepository';
import { listSuppliers } from '../repositories/supplierRepository';
import { createDraft, type LineInput, MAX_LINE_COUNT } from './drafts';
import { estimateCartonContent, MAX_CARTON_COUNT } from './lineEntry';
import type { LineValues } from './purchaseAmounts';

export interface BuyingListItem extends Omit<LineValues, 'price'> {
  product: Product;
  dailyQuantity: Thousandths;
  stockQuantity: Thousandths;
}

/** Lists what to buy so that the stock is still at the reorder level after `dayCount` days of average sales. */
export function buildBuyingList(database: Database, dayCount: number): BuyingListItem[] {
  const dailyQuantities = findSalesRates(database)?.dailyQuantities ?? {};
  const levels = getAllStockLevels(database);
  const lastLines = new Map(listLastLines(database).map(line => [line.productId, line]));
  return listActiveProducts(database).flatMap(product => {
    const dailyQuantity = dailyQuantities[product.id] ?? 0;
    const stockQuantity = levels.get(product.id)?.quantity ?? 0;
    // Negative stock is an unrecorded purchase, not additional demand.
    const shortfall = dailyQuantity * dayCount + product.reorderLevel - Math.max(stockQuantity, 0);
    if (shortfall <= 0) return [];
    return { product, dailyQuantity, stockQuantity, ...roundUpOrder(product, shortfall, lastLines.get(product.id)) };
  });
}

/** Creates a draft for each supplier of `items`, or several past the line limit. Prices are entered at the market. */
export function createBuyingListDrafts(context: ServiceContext, actor: Actor, items: BuyingListItem[]): Purchase[] {
  const activeSupplierIds = listSuppliers(context.database).map(supplier => supplier.id);
  const linesBySupplierId = new Map<string | null, LineInput[]>();
  for (const { product, quantity, cartonCount } of items) {
    const supplierId = activeSupplierIds.find(id => id === product.supplierId) ?? null;
    const lines = linesBySupplierId.get(supplierId) ?? [];
    lines.push({ productId: product.id, quantity, cartonCount, price: null });
    linesBySupplierId.set(supplierId, lines);
  }
  return runTransaction(context.database, () =>
    [...linesBySupplierId].flatMap(([supplierId, lines]) =>
      splitIntoChunks(lines, MAX_LINE_COUNT).map(savedLines =>
        createDraft(context, actor, { details: { supplierId }, savedLines })
      )
    )
  );
}

/** Rounds up to whole cartons if the product was last bought by the carton, else to whole kg or units. */
function roundUpOrder(product: Product, shortfall: Thousandths, lastLine?: LineValues): Omit<LineValues, 'price'> {
  if (!lastLine?.cartonCount)
    return { cartonCount: null, quantity: Math.ceil(shortfall / QUANTITY_SCALE) * QUANTITY_SCALE };
  const cartonCount = Math.min(Math.ceil((shortfall * lastLine.cartonCount) / lastLine.quantity), MAX_CARTON_COUNT);
  return { cartonCount, quantity: estimateCartonContent(cartonCount, lastLine, product.sellMode) };
}

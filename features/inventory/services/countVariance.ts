import { readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { sumBy } from '@/shared/utils/decimal';
import { decodeMoney, type Halalas, multiplyPrice } from '@/shared/utils/money';
import { decodeQuantity, type Thousandths } from '@/shared/utils/quantity';

import { listCountLines } from '../repositories/countRepository';
import { getAllStockLevels } from '../repositories/stockRepository';

export interface VarianceLine {
  productId: string;
  countedQuantity: Thousandths;
  /** Counted minus expected. */
  variance: Thousandths;
  varianceCost: Halalas;
}

/** The variances of the count in progress, as far as this device knows the levels. */
export function listDraftVariances(database: Database): VarianceLine[] {
  const levels = getAllStockLevels(database);
  const lines = listCountLines(database).map(({ productId, countedQuantity, expectedQuantity }) => {
    const variance = countedQuantity - expectedQuantity;
    const varianceCost = multiplyPrice(levels.get(productId)?.averageCost ?? 0, variance);
    return { productId, countedQuantity, variance, varianceCost };
  });
  return lines.sort(compareByMagnitude);
}

/** The variances that the server has derived for a submitted count. */
export async function fetchVariances({ api }: ServiceContext, countId: string): Promise<VarianceLine[]> {
  const lines = await readData(api.GET('/stock/counts/{count_id}/lines', { params: { path: { count_id: countId } } }));
  return lines
    .map(line => ({
      productId: line.product_id,
      countedQuantity: decodeQuantity(line.counted_quantity),
      variance: decodeQuantity(line.variance),
      varianceCost: decodeMoney(line.variance_cost),
    }))
    .sort(compareByMagnitude);
}

export function sumVarianceCosts(lines: VarianceLine[]): Record<'shortage' | 'surplus' | 'net', Halalas> {
  const shortage = sumBy(lines, line => Math.min(line.varianceCost, 0));
  const surplus = sumBy(lines, line => Math.max(line.varianceCost, 0));
  return { shortage, surplus, net: shortage + surplus };
}

/** Largest first, because those are the likely typing errors. */
function compareByMagnitude(first: VarianceLine, second: VarianceLine): number {
  return (
    Math.abs(second.varianceCost) - Math.abs(first.varianceCost) || Math.abs(second.variance) - Math.abs(first.variance)
  );
}

import { and, count, eq, sum } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { payments, sales } from '@/shared/database/schema/sales';
import type { Halalas } from '@/shared/utils/money';

import type { Payment, Sale } from './saleRepository';

interface SalesAggregate {
  count: number;
  vat: Halalas;
  cash: Halalas;
  card: Halalas;
}

export function aggregateShiftSales(database: Database, shiftId: string, type: Sale['type']): SalesAggregate {
  const isIncluded = and(eq(sales.shiftId, shiftId), eq(sales.type, type));
  const totals = database
    .select({ count: count(), vat: sum(sales.vat).mapWith(Number) })
    .from(sales)
    .where(isIncluded)
    .get();
  const amounts = database
    .select({ method: payments.method, amount: sum(payments.amount).mapWith(Number) })
    .from(sales)
    .innerJoin(payments, eq(payments.saleId, sales.id))
    .where(isIncluded)
    .groupBy(payments.method)
    .all();
  const getAmount = (method: Payment['method']) => amounts.find(row => row.method === method)?.amount ?? 0;
  return { count: totals?.count ?? 0, vat: totals?.vat ?? 0, cash: getAmount('cash'), card: getAmount('card') };
}

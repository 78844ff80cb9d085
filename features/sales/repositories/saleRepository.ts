import { eq, sql, sum } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { prepareInsert } from '@/shared/database/prepareInsert';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { payments, saleLines, sales } from '@/shared/database/schema/sales';
import { requireValue } from '@/shared/utils/errors';
import type { Thousandths } from '@/shared/utils/quantity';

export type SaleLine = Omit<typeof saleLines.$inferSelect, 'saleId' | 'lineIndex'>;
export type Payment = Omit<typeof payments.$inferSelect, 'saleId' | 'paymentIndex'>;
export type Sale = typeof sales.$inferSelect & { lines: SaleLine[]; payments: Payment[] };

export type NewSaleLine = Omit<typeof saleLines.$inferInsert, 'saleId' | 'lineIndex'>;
export type NewSale = typeof sales.$inferInsert & { lines: NewSaleLine[]; payments: Payment[] };

const getSaleQuery = prepareQuery(database =>
  database
    .select()
    .from(sales)
    .where(eq(sales.id, sql.placeholder('saleId')))
);
const insertSaleRow = prepareInsert(sales);
const insertLine = prepareInsert(saleLines);
const insertPayment = prepareInsert(payments);

export function findSale(database: Database, saleId: string): Sale | undefined {
  const sale = getSaleQuery(database).get({ saleId });
  if (!sale) return undefined;
  return {
    ...sale,
    lines: database.select().from(saleLines).where(eq(saleLines.saleId, saleId)).orderBy(saleLines.lineIndex).all(),
    payments: database.select().from(payments).where(eq(payments.saleId, saleId)).orderBy(payments.paymentIndex).all(),
  };
}

export function getSale(database: Database, saleId: string): Sale {
  return requireValue(findSale(database, saleId), `sale ${saleId}`);
}

export function insertSale(database: Database, sale: NewSale): void {
  const saleId = sale.id;
  insertSaleRow(database, sale);
  sale.lines.forEach((line, lineIndex) => insertLine(database, { ...line, saleId, lineIndex }));
  sale.payments.forEach((payment, paymentIndex) => insertPayment(database, { ...payment, saleId, paymentIndex }));
}

export function listCreditNotes(database: Database, originalSaleId: string): (typeof sales.$inferSelect)[] {
  return database.select().from(sales).where(eq(sales.originalSaleId, originalSaleId)).all();
}

/** Returns the quantities on this device's credit notes, by the line index of the invoice. */
export function sumReturnedQuantities(database: Database, originalSaleId: string): Map<number | null, Thousandths> {
  const rows = database
    .select({ lineIndex: saleLines.originalLineIndex, quantity: sum(saleLines.quantity).mapWith(Number) })
    .from(sales)
    .innerJoin(saleLines, eq(saleLines.saleId, sales.id))
    .where(eq(sales.originalSaleId, originalSaleId))
    .groupBy(saleLines.originalLineIndex)
    .all();
  return new Map(rows.map(row => [row.lineIndex, row.quantity]));
}

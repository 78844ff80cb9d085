import { and, desc, eq, inArray, isNull, lt, ne, notInArray } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { purchaseLines, purchases } from '@/shared/database/schema/purchasing';
import { upsertRow } from '@/shared/database/upsertRow';
import type { Instant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';

type PurchaseRow = typeof purchases.$inferSelect;
export type PurchaseLine = Omit<typeof purchaseLines.$inferSelect, 'purchaseId' | 'lineIndex'>;
export type Purchase = PurchaseRow & { lines: PurchaseLine[] };
export type PurchaseDetails = Pick<Purchase, 'supplierId' | 'invoiceNumber' | 'vatMode' | 'originalReceivedAt'>;
export type VatMode = Purchase['vatMode'];

export function findPurchase(database: Database, purchaseId: string): Purchase | undefined {
  return attachLines(database, database.select().from(purchases).where(eq(purchases.id, purchaseId)).all())[0];
}

export function getPurchase(database: Database, purchaseId: string): Purchase {
  return requireValue(findPurchase(database, purchaseId), `purchase ${purchaseId}`);
}

/** Returns the draft or received purchase that corrects the one received at `originalReceivedAt`. */
export function findCorrection(database: Database, originalReceivedAt: Instant): Purchase | undefined {
  const isCorrection = and(eq(purchases.originalReceivedAt, originalReceivedAt), ne(purchases.status, 'reversed'));
  return attachLines(database, database.select().from(purchases).where(isCorrection).limit(1).all())[0];
}

/** Lists drafts first, then the other purchases from the newest. */
export function listPurchases(database: Database, limit: number, supplierId?: string): Purchase[] {
  const rows = database
    .select()
    .from(purchases)
    .where(supplierId ? eq(purchases.supplierId, supplierId) : undefined)
    .orderBy(desc(isNull(purchases.receivedAt)), desc(purchases.receivedAt), desc(purchases.lastEditedAt))
    .limit(limit)
    .all();
  return attachLines(database, rows);
}

export function savePurchase(database: Database, { lines, ...row }: Purchase): void {
  upsertRow(database, purchases, row);
  database.delete(purchaseLines).where(eq(purchaseLines.purchaseId, row.id)).run();
  const lineRows = lines.map((line, lineIndex) => ({ ...line, purchaseId: row.id, lineIndex }));
  if (lineRows.length > 0) database.insert(purchaseLines).values(lineRows).run();
}

export function deletePurchase(database: Database, purchaseId: string): void {
  database.delete(purchases).where(eq(purchases.id, purchaseId)).run();
}

export function deletePurchasesReceivedBefore(database: Database, instant: Instant, excludedIds: string[]): void {
  database
    .delete(purchases)
    .where(and(lt(purchases.receivedAt, instant), notInArray(purchases.id, excludedIds)))
    .run();
}

function attachLines(database: Database, rows: PurchaseRow[]): Purchase[] {
  const purchasesById = new Map(rows.map((row): [string, Purchase] => [row.id, { ...row, lines: [] }]));
  const lineRows = database
    .select()
    .from(purchaseLines)
    .where(inArray(purchaseLines.purchaseId, [...purchasesById.keys()]))
    .orderBy(purchaseLines.purchaseId, purchaseLines.lineIndex)
    .all();
  for (const { purchaseId, lineIndex, ...line } of lineRows) purchasesById.get(purchaseId)?.lines.push(line);
  return [...purchasesById.values()];
}

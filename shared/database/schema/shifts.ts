import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';
import type { Halalas } from '@/shared/utils/money';

export interface ShiftTotals {
  invoiceCount: number;
  creditNoteCount: number;
  /** Cash tendered minus change. */
  cashSales: Halalas;
  cardSales: Halalas;
  cashRefunds: Halalas;
  cardRefunds: Halalas;
  /** The VAT of invoices minus that of credit notes. */
  netVat: Halalas;
  paidIn: Halalas;
  paidOut: Halalas;
}

/** The figures of a shift at the time it was closed. */
export interface ShiftClosing extends ShiftTotals {
  closedBy: string;
  countedCash: Halalas;
  expectedCash: Halalas;
}

export const shifts = sqliteTable(
  'shifts',
  {
    id: text().primaryKey(),
    cashierId: text().notNull(),
    openedAt: integer().notNull(),
    openingCash: integer().notNull(),
    closedAt: integer(),
    closing: text({ mode: 'json' }).$type<ShiftClosing>(),
  },
  table => [index('shifts_closed_at').on(table.closedAt), index('shifts_cashier').on(table.cashierId, table.closedAt)]
);

/** Cash put into or taken from the drawer outside a sale. */
export const cashMovements = sqliteTable(
  'cash_movements',
  {
    id: text().primaryKey(),
    shiftId: text()
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    direction: text().$type<Schemas['CashDirection']>().notNull(),
    amount: integer().notNull(),
    reason: text().notNull(),
    occurredAt: integer().notNull(),
  },
  table => [index('cash_movements_shift').on(table.shiftId, table.occurredAt)]
);

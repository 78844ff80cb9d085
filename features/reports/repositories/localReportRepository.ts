import { count, gte, sum } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { sales } from '@/shared/database/schema/sales';
import { branches } from '@/shared/database/schema/stores';
import type { Instant } from '@/shared/utils/dates';
import type { Halalas } from '@/shared/utils/money';

export interface DeviceSales {
  netSales: Halalas;
  invoiceCount: number;
}

export interface BranchOption {
  id: string;
  name: string;
}

export function sumDeviceSales(database: Database, since: Instant): DeviceSales {
  const rows = database
    .select({ type: sales.type, total: sum(sales.total).mapWith(Number), rowCount: count() })
    .from(sales)
    .where(gte(sales.issuedAt, since))
    .groupBy(sales.type)
    .all();
  const invoices = rows.find(row => row.type === 'invoice');
  const creditNotes = rows.find(row => row.type === 'credit_note');
  return { netSales: (invoices?.total ?? 0) - (creditNotes?.total ?? 0), invoiceCount: invoices?.rowCount ?? 0 };
}

/** Includes deactivated branches, whose history stays in the reports. */
export function listBranchOptions(database: Database): BranchOption[] {
  return database.select({ id: branches.id, name: branches.name }).from(branches).orderBy(branches.name).all();
}

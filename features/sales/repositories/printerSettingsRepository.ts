import type { Database } from '@/shared/database/database';
import { printerSettings } from '@/shared/database/schema/sales';
import { upsertRow } from '@/shared/database/upsertRow';

export type PrinterSettings = Omit<typeof printerSettings.$inferSelect, 'id'>;
export type PaperSize = PrinterSettings['paperSize'];

export const PAPER_SIZES = printerSettings.paperSize.enumValues;
const DEFAULT_SETTINGS: PrinterSettings = { paperSize: '80mm', isAutoPrintEnabled: false };

export function getPrinterSettings(database: Database): PrinterSettings {
  return database.select().from(printerSettings).get() ?? DEFAULT_SETTINGS;
}

export function updatePrinterSettings(database: Database, change: Partial<PrinterSettings>): void {
  upsertRow(database, printerSettings, { ...getPrinterSettings(database), ...change, id: 1 });
}

import { printerSettings } from '@/shared/database/schema/sales';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { getPrinterSettings, type PrinterSettings } from '../repositories/printerSettingsRepository';

export function usePrinterSettings(): PrinterSettings {
  return useLiveQuery([printerSettings], getPrinterSettings);
}

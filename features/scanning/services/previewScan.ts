import type { Database } from '@/shared/database/database';
import { RuleError } from '@/shared/utils/errors';

import { resolveScan, type ScannedItem } from './resolveScan';
import type { LabelLayout } from './scaleLabel';

/** Returns what the checkout would make of `code` under `layouts`, with a refusal as a value. */
export function previewScan(
  database: Database,
  code: string,
  layouts: readonly LabelLayout[]
): ScannedItem | RuleError {
  try {
    return resolveScan(database, code, layouts);
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

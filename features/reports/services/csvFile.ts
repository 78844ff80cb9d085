import Papa from 'papaparse';

import type { FileContent } from '@/shared/platform/PlatformServices';
import { encodeUtf8 } from '@/shared/utils/text';

/** Excel reads a CSV file in the system code page unless the file starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Matches a cell that a spreadsheet would evaluate, except a plain negative number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r＝＋－＠]/;
const MAX_BRANCH_NAME_LENGTH = 40;

export type CsvRow = (string | number | null)[];

export interface CsvTable {
  /** The file name without its extension. */
  name: string;
  rows: CsvRow[];
}

export function buildCsvFile({ name, rows }: CsvTable, branchName = ''): FileContent {
  const branchSlug = branchName
    .slice(0, MAX_BRANCH_NAME_LENGTH)
    .match(/[A-Za-z0-9ء-ي٠-٩]+/g)
    ?.join('-');
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return {
    name: branchSlug ? `${name}_${branchSlug}.csv` : `${name}.csv`,
    mimeType: 'text/csv',
    bytes: encodeUtf8(BYTE_ORDER_MARK + text),
  };
}

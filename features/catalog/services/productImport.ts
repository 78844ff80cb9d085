import { base64 } from '@scure/base';

import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type ColumnMapping = Schemas['ImportResult']['mapping'];

interface ImportFile {
  name: string;
  /** Base64. */
  content: string;
}

export interface ImportPreview {
  file: ImportFile;
  result: Schemas['ImportResult'];
}

/** Resolves to undefined when the user cancels the picker. */
export async function pickAndPreviewFile(context: ServiceContext): Promise<ImportPreview | undefined> {
  const picked = await context.platform.pickers.pickDocument(MAX_FILE_BYTES);
  return picked ? previewImport(context, { name: picked.name, content: base64.encode(picked.bytes) }, null) : undefined;
}

export async function previewImport(
  { session }: ServiceContext,
  file: ImportFile,
  mapping: ColumnMapping | null
): Promise<ImportPreview> {
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  return {
    file,
    result: await readData(api.POST('/catalog/import/preview', { body: { content: file.content, mapping } })),
  };
}

/** Returns the number of products that were created or updated. */
export async function importProducts(
  { session, events }: ServiceContext,
  { file, result }: ImportPreview
): Promise<number> {
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  const applied = await readData(
    api.POST('/catalog/import', { body: { content: file.content, mapping: result.mapping } })
  );
  events.emit('syncRequested');
  return countChangedRows(applied);
}

export function countChangedRows({ rows }: Schemas['ImportResult']): number {
  return rows.filter(row => row.action === 'create' || row.action === 'update').length;
}

export async function exportProducts({ session, platform }: ServiceContext): Promise<void> {
  const api = session.createApi({ timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  const content = await readData(api.GET('/catalog/export', { parseAs: 'arrayBuffer' }));
  await platform.sharing.shareFile({
    name: 'ghalla-products.xlsx',
    mimeType: XLSX_MIME_TYPE,
    bytes: new Uint8Array(content),
  });
}

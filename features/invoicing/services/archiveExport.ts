/** ZIP files of issued XML. A long period is split into parts, so that each fits in a phone's memory. */
import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipDeflate } from 'fflate';

import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { formatSaudiTimestamp } from '@/shared/utils/dates';
import { encodeUtf8 } from '@/shared/utils/text';

import {
  type ArchivePeriod,
  countDocumentsInPeriod,
  listDocumentsByIndex,
  listSigningIndexes,
} from '../repositories/archiveRepository';
import type { IssuedDocument } from '../repositories/documentRepository';

export const DEVICE_DOCUMENTS_PER_PART = 2000;
const COMPRESSION_BATCH_SIZE = 20;
const DOWNLOAD_TIMEOUT_MS = 4 * LONG_REQUEST_TIMEOUT_MS;
/** ZIP cannot store a date before 1980, which a wrong clock can show. */
const ENTRY_TIME = new Date(2000, 0, 1);

export interface ArchiveSelection extends ArchivePeriod {
  /** The whole store from the server, or this device's own documents with no connection. */
  source: 'store' | 'device';
}

export interface ArchivePart extends ArchiveSelection {
  /** From 1. */
  partNumber: number;
}

export async function summarizeArchive(
  { api, database }: ServiceContext,
  selection: ArchiveSelection
): Promise<Schemas['ArchiveSummary']> {
  if (selection.source === 'store') {
    return readData(api.GET('/zatca/archive/summary', { params: { query: encodePeriod(selection) } }));
  }
  const documentCount = countDocumentsInPeriod(database, selection);
  return { document_count: documentCount, part_count: Math.ceil(documentCount / DEVICE_DOCUMENTS_PER_PART) };
}

export function buildArchive(context: ServiceContext, part: ArchivePart): Promise<Uint8Array<ArrayBuffer>> {
  return part.source === 'store' ? downloadStoreArchive(context, part) : compressDeviceArchive(context, part);
}

export async function shareArchive(context: ServiceContext, part: ArchivePart): Promise<void> {
  const scope = part.source === 'store' ? 'store' : getDevice(context.database).invoicePrefix;
  await context.platform.sharing.shareFile({
    name: `invoices_${scope}_${part.startDate}_${part.endDate}_${part.partNumber}.zip`,
    mimeType: 'application/zip',
    bytes: await buildArchive(context, part),
  });
}

async function downloadStoreArchive({ session }: ServiceContext, part: ArchivePart): Promise<Uint8Array<ArrayBuffer>> {
  const api = session.createApi({ timeoutMs: DOWNLOAD_TIMEOUT_MS });
  const query = { ...encodePeriod(part), part_number: part.partNumber };
  return new Uint8Array(await readData(api.GET('/zatca/archive', { params: { query }, parseAs: 'arrayBuffer' })));
}

async function compressDeviceArchive(
  { database }: ServiceContext,
  part: ArchivePart
): Promise<Uint8Array<ArrayBuffer>> {
  const offset = (part.partNumber - 1) * DEVICE_DOCUMENTS_PER_PART;
  const signingIndexes = listSigningIndexes(database, part, offset, DEVICE_DOCUMENTS_PER_PART);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  while (signingIndexes.length > 0) {
    for (const issuedDocument of listDocumentsByIndex(database, signingIndexes.splice(0, COMPRESSION_BATCH_SIZE))) {
      const entry = new ZipDeflate(getArchivePath(issuedDocument));
      entry.mtime = ENTRY_TIME;
      zip.add(entry);
      entry.push(encodeUtf8(issuedDocument.xml), true);
    }
    // Compression runs on the JavaScript thread. Yielding keeps the screen responsive.
    await new Promise(resolve => setTimeout(resolve));
  }
  zip.end();
  return concatBytes(...chunks);
}

/** ZATCA's file name. Every version of an invoice has the same one, so a rejected version gets a directory. */
function getArchivePath({ id, seller, issuedAt, invoiceNumber, zatcaState }: IssuedDocument): string {
  const timestamp = formatSaudiTimestamp(issuedAt).replace(/[-:]/g, '');
  const fileName = `${seller.vatNumber}_${timestamp}_${invoiceNumber}.xml`;
  return zatcaState === 'rejected' ? `rejected/${id}/${fileName}` : fileName;
}

function encodePeriod({ startDate, endDate }: ArchivePeriod): { start_date: string; end_date: string } {
  return { start_date: startDate, end_date: endDate };
}

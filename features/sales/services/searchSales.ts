import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { findMember } from '@/features/auth/repositories/memberRepository';
import { findOpenShift } from '@/features/shifts/repositories/shiftRepository';
import type { Database } from '@/shared/database/database';
import { hasRole } from '@/shared/session/roles';
import { requireValue } from '@/shared/utils/errors';

import {
  findSaleIdByHash,
  type HistoryEntry,
  type HistoryFilter,
  listHistoryEntries,
} from '../repositories/historyRepository';
import { type Issuer, listIssuers } from '../repositories/issuerRepository';
import { parseReceiptReference, type ReceiptReference } from './receiptReference';

export interface SearchResult {
  entries: HistoryEntry[];
  reference?: ReceiptReference;
  /** The other device that issued the receipt. */
  issuer?: Issuer;
}

/** Finds the receipt that `text` identifies, or lists the latest `limit` if it is blank. */
export function searchSales(database: Database, memberId: string, text: string, limit: number): SearchResult {
  const reference = parseReceiptReference(text, getDevice(database).invoicePrefix);
  if (!reference && text.trim() !== '') return { entries: [] };
  const filter = buildFilter(database, memberId, reference);
  const entries = filter ? listHistoryEntries(database, filter, limit) : [];
  return { entries, reference, issuer: reference && findIssuer(database, reference) };
}

/** A cashier lists only their open shift. A QR code opens any receipt, since its holder has the printed copy. */
function buildFilter(database: Database, memberId: string, reference?: ReceiptReference): HistoryFilter | undefined {
  if (reference?.type === 'qr') {
    const saleId = findSaleIdByHash(database, reference.issuedAt, reference.invoiceHash);
    return saleId ? { saleId } : undefined;
  }
  const invoiceNumber = reference?.invoiceNumber;
  if (hasRole(requireValue(findMember(database, memberId), `member ${memberId}`), 'manager')) return { invoiceNumber };
  const shift = findOpenShift(database);
  return shift?.cashierId === memberId ? { invoiceNumber, shiftId: shift.id } : undefined;
}

function findIssuer(database: Database, reference: ReceiptReference): Issuer | undefined {
  return listIssuers(database).find(issuer =>
    reference.type === 'qr'
      ? issuer.publicKeys.includes(reference.publicKey)
      : issuer.invoicePrefix === reference.invoicePrefix
  );
}

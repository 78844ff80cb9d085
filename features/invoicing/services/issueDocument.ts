/** Both functions advance a counter, so they run inside the transaction that stores the sale. */
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { estimateServerTime } from '@/shared/database/syncState';
import { RuleError } from '@/shared/utils/errors';

import { getChain, saveChainEnd, saveInvoiceSerial } from '../repositories/chainRepository';
import { insertDocument } from '../repositories/documentRepository';
import type { InvoiceContent } from './invoiceContent';
import { getCurrentSeller } from './seller';
import { loadSigner } from './signer';
import { signInvoice } from './signInvoice';

const MIN_SERIAL_DIGITS = 6;

export function allocateInvoiceNumber(database: Database): string {
  const device = getDevice(database);
  if (device.retiredAt !== null)
    throw new RuleError('auth.serverErrors.device_retired', `deviceId=${device.id} is retired`);
  const serial = getChain(database).lastInvoiceSerial + 1;
  saveInvoiceSerial(database, serial);
  return formatInvoiceNumber(device.invoicePrefix, serial);
}

export function formatInvoiceNumber(prefix: string, serial: number): string {
  return `${prefix}-${String(serial).padStart(MIN_SERIAL_DIGITS, '0')}`;
}

/** Signs `content` at the end of the chain with the current seller data, stores it, and returns its id. */
export function issueDocument(
  context: ServiceContext,
  saleId: string,
  content: Omit<InvoiceContent, 'seller'>
): string {
  const { database, platform } = context;
  const chain = getChain(database);
  const seller = getCurrentSeller(database);
  const position = {
    documentId: platform.crypto.generateId(),
    icv: chain.lastIcv + 1,
    previousHash: chain.lastInvoiceHash,
  };
  const signedAt = platform.clock.getTime();
  const signed = signInvoice({ ...content, seller }, position, loadSigner(context, chain), signedAt);
  insertDocument(database, {
    id: position.documentId,
    icv: position.icv,
    saleId,
    invoiceNumber: content.invoiceNumber,
    issuedAt: content.issuedAt,
    effectiveAt: estimateServerTime(context),
    seller,
    ...signed,
  });
  saveChainEnd(database, {
    lastIcv: position.icv,
    lastInvoiceHash: signed.invoiceHash,
    latestSigningTime: Math.max(chain.latestSigningTime, signedAt),
  });
  return position.documentId;
}

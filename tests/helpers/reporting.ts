import { setTimeout } from 'node:timers/promises';

import type { ActiveDevice } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import {
  getLatestDocument,
  type IssuedDocument,
  saveDocumentState,
} from '@/features/invoicing/repositories/documentRepository';
import { updateBranch } from '@/features/stores/services/branches';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { encodeInstant } from '@/shared/utils/dates';

import { addProduct, sellProduct } from './selling';

const POLL_INTERVAL_MS = 200;
const DECISION_TIMEOUT_MS = 60_000;

/** Syncs until the fake ZATCA has reported or rejected the latest document of the sale. */
export async function waitForDecision(context: ServiceContext, saleId: string): Promise<IssuedDocument> {
  const deadline = Date.now() + DECISION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await runSyncCycle(context);
    const latest = getLatestDocument(context.database, saleId);
    if (latest.zatcaState !== 'pending') return latest;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`saleId=${saleId} is still pending after ${DECISION_TIMEOUT_MS} ms`);
}

/** The fake ZATCA rejects a total that ends in .13. */
export function makeRejectedSale(
  device: ActiveDevice,
  product = addProduct(device, { price: 5_13 })
): Promise<IssuedDocument> {
  return waitForDecision(device, sellProduct(device, product, 1000).sale.id);
}

export function correctBranchAddress(context: ServiceContext): Promise<void> {
  return updateBranch(context, getDevice(context.database).branchId, {
    ...SAMPLE_SETUP.branch,
    street: 'شارع التحلية',
  });
}

/** Applies a state to a device that has no server, as a pull would. */
export function applyDocumentState(
  { database }: ServiceContext,
  { id, effectiveAt }: IssuedDocument,
  change: Partial<Schemas['DocumentState']>
): void {
  saveDocumentState(database, {
    document_id: id,
    state: 'pending',
    messages: [],
    fault: null,
    awaited_invoice_number: null,
    effective_at: encodeInstant(effectiveAt),
    is_resubmission_requested: false,
    ...change,
  });
}

export function setClockError({ platform }: ServiceContext, errorMs: number): void {
  platform.clock.getTime = () => Date.now() + errorMs;
}

/** Returns the text of every element with the qualified `name`. */
export function listElementTexts(xml: string, name: string): string[] {
  return Array.from(xml.matchAll(new RegExp(`<${name}(?: [^>]*)?>([^<]*)</${name}>`, 'g')), match => match[1]!);
}

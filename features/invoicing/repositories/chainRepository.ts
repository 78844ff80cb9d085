import type { Database } from '@/shared/database/database';
import { signingChains } from '@/shared/database/schema/invoicing';
import { RuleError } from '@/shared/utils/errors';

export type SigningChain = typeof signingChains.$inferSelect;

export function findChain(database: Database): SigningChain | undefined {
  return database.select().from(signingChains).get();
}

export function getChain(database: Database): SigningChain {
  const chain = findChain(database);
  if (!chain) throw new RuleError('onboarding.errors.notOnboarded', 'The device has no production certificate');
  return chain;
}

/** Keeps lastInvoiceSerial, because invoice numbers continue under a new certificate. */
export function replaceChain(
  database: Database,
  chain: Omit<SigningChain, 'lastInvoiceSerial' | 'latestSigningTime'>
): void {
  database.insert(signingChains).values(chain).onConflictDoUpdate({ target: signingChains.deviceId, set: chain }).run();
}

export function updateChain(database: Database, change: Partial<SigningChain>): void {
  database.update(signingChains).set(change).run();
}

import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { replaceRows } from '@/shared/database/replaceRows';
import { signingChains } from '@/shared/database/schema/invoicing';
import { RuleError } from '@/shared/utils/errors';

export type SigningChain = typeof signingChains.$inferSelect;

const getChainQuery = prepareQuery(database => database.select().from(signingChains));

export function findChain(database: Database): SigningChain | undefined {
  return getChainQuery(database).get();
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
  const chain = findChain(database);
  if (chain) replaceRows(database, signingChains, [{ ...chain, ...change }]);
}

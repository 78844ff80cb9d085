import { sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { signingChains } from '@/shared/database/schema/invoicing';
import { RuleError } from '@/shared/utils/errors';

export type SigningChain = typeof signingChains.$inferSelect;

const getChainQuery = prepareQuery(database => database.select().from(signingChains));
const getSerialUpdate = prepareQuery(database =>
  database.update(signingChains).set({ lastInvoiceSerial: sql`${sql.placeholder('serial')}` })
);
const getChainEndUpdate = prepareQuery(database =>
  database.update(signingChains).set({
    lastIcv: sql`${sql.placeholder('lastIcv')}`,
    lastInvoiceHash: sql`${sql.placeholder('lastInvoiceHash')}`,
    latestSigningTime: sql`${sql.placeholder('latestSigningTime')}`,
  })
);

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

export function saveInvoiceSerial(database: Database, serial: number): void {
  getSerialUpdate(database).run({ serial });
}

export function saveChainEnd(
  database: Database,
  end: Pick<SigningChain, 'lastIcv' | 'lastInvoiceHash' | 'latestSigningTime'>
): void {
  getChainEndUpdate(database).run(end);
}

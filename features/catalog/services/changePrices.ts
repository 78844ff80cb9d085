import { getStore } from '@/features/stores/repositories/storeRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { estimateServerTime } from '@/shared/database/syncState';
import { DAY_MS, encodeInstant, getBusinessDayStart, type Instant } from '@/shared/utils/dates';
import { requireValue, RuleError } from '@/shared/utils/errors';
import { encodeMoney, type Halalas, MAX_AMOUNT, parseMoney } from '@/shared/utils/money';

import { listPriceChanges, type PriceChange, savePriceChanges } from '../repositories/priceChangeRepository';
import {
  findScopedPrice,
  listActivePrices,
  type PriceScope,
  saveScopedPrices,
  SCOPES_BY_PRECEDENCE,
  updateExpiredPrices,
} from '../repositories/priceRepository';
import { getEditTime } from './editTime';

export type { PriceScope };

export interface NewPrice {
  productId: string;
  newPrice: Halalas;
}

type PriceEdit = Omit<PriceChange, 'id' | 'memberId' | 'changedAt'>;

/**
 * Sets each price in `scope`, all or none. It takes effect at this branch at once: this branch's overrides of
 * `scope` are removed, while other branches keep theirs. A price that `scope` already has stores no change.
 */
export function changePrices(context: ServiceContext, actor: Actor, changes: NewPrice[], scope: PriceScope): void {
  changes.forEach(change => checkPrice(change.newPrice));
  runTransaction(context.database, () => {
    expirePrices(context);
    for (const { productId, newPrice } of changes) {
      const activePrices = listActivePrices(context.database, productId);
      const overrides = activePrices.filter(active => isOverridingScope(active.scope, scope));
      const replaced = requireValue(activePrices[overrides.length], `the price of product ${productId}`);
      if (replaced.scope !== scope || replaced.price !== newPrice)
        savePriceEdit(context, actor, { productId, scope, isRemoval: false, oldPrice: replaced.price, newPrice });
      overrides.reverse().forEach(override => removePriceOverride(context, actor, productId, override.scope));
    }
  });
}

/** Ends this branch's price in `scope`, if it has one. */
export function removePriceOverride(context: ServiceContext, actor: Actor, productId: string, scope: PriceScope): void {
  const activePrices = listActivePrices(context.database, productId);
  const index = activePrices.findIndex(active => active.scope === scope);
  const [override, fallback] = [activePrices[index], activePrices[index + 1]];
  if (!override || !fallback) return;
  const edit = { productId, scope, isRemoval: true, oldPrice: override.price, newPrice: fallback.price };
  runTransaction(context.database, () => savePriceEdit(context, actor, edit));
}

/** Ends the prices whose business day is over. Every device does so by its own clock, so nothing is synced. */
export function expirePrices(context: ServiceContext): void {
  runTransaction(context.database, () => updateExpiredPrices(context.database, estimateServerTime(context)));
}

export function isOverridingScope(scope: PriceScope, otherScope: PriceScope): boolean {
  return SCOPES_BY_PRECEDENCE.indexOf(scope) < SCOPES_BY_PRECEDENCE.indexOf(otherScope);
}

/** Parses what a user typed. Returns null unless it is a valid price. */
export function parsePrice(text: string): Halalas | null {
  const price = parseMoney(text);
  return price !== null && isValidPrice(price) ? price : null;
}

export function isValidPrice(price: Halalas): boolean {
  return Number.isInteger(price) && price > 0 && price <= MAX_AMOUNT;
}

function checkPrice(price: Halalas): void {
  if (!isValidPrice(price))
    throw new RuleError('catalog.errors.price', `Expected an integer from 1 to ${MAX_AMOUNT}, found price=${price}`);
}

function savePriceEdit(context: ServiceContext, actor: Actor, edit: PriceEdit): void {
  const { database, platform } = context;
  const { productId, scope, isRemoval, oldPrice, newPrice } = edit;
  const id = platform.crypto.generateId();
  const [latestChange] = listPriceChanges(database, productId, 1);
  const updatedAt = getEditTime(
    context,
    findScopedPrice(database, productId, scope)?.updatedAt,
    latestChange?.changedAt
  );
  const expiresAt = scope === 'branch_today' && !isRemoval ? getBusinessDayEnd(context) : null;
  const price = isRemoval ? null : newPrice;
  saveScopedPrices(database, [{ productId, scope, price, expiresAt, isExpired: false, updatedAt }]);
  savePriceChanges(database, [{ ...edit, id, memberId: actor.actorId, changedAt: updatedAt }]);
  appendRecord(context, actor, 'price_change', {
    id,
    product_id: productId,
    scope,
    is_removal: isRemoval,
    old_price: encodeMoney(oldPrice),
    new_price: encodeMoney(newPrice),
    expires_at: expiresAt === null ? null : encodeInstant(expiresAt),
    updated_at: encodeInstant(updatedAt),
  });
}

function getBusinessDayEnd(context: ServiceContext): Instant {
  return getBusinessDayStart(estimateServerTime(context), getStore(context.database).businessDayStartHour) + DAY_MS;
}

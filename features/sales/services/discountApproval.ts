import { findMember } from '@/features/auth/repositories/memberRepository';
import { getStore } from '@/features/stores/repositories/storeRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import type { Actor } from '@/shared/database/outbox';
import { hasRole } from '@/shared/session/roles';
import { multiplyByRatio, sumBy } from '@/shared/utils/decimal';
import { RuleError } from '@/shared/utils/errors';
import { formatMoney, type Halalas } from '@/shared/utils/money';

import { type Cart, saveCart } from '../repositories/cartRepository';
import { computeGrossTotal, getEnteredDiscount } from './cartTotals';

export class DiscountApprovalError extends RuleError {
  constructor(cart: Cart) {
    const discount = sumLimitedDiscounts(cart);
    const grossTotal = computeGrossTotal(cart.lines);
    super('checkout.errors.approvalRequired', `discount=${discount} on grossTotal=${grossTotal} requires approval`, {
      discount: formatMoney(discount),
      total: formatMoney(grossTotal),
    });
  }
}

/**
 * Runs `edit` and, if the resulting discounts exceed the cashier limit, stores who approved them.
 * Throws DiscountApprovalError and rolls `edit` back when no manager did.
 */
export function applyApprovedEdit({ database }: ServiceContext, actor: Actor, edit: () => Cart): void {
  runTransaction(database, () => {
    const cart = edit();
    const approvedBy = resolveApprover(database, cart, [actor.actorId, actor.approvedBy]);
    if (approvedBy !== cart.approvedBy) saveCart(database, { ...cart, approvedBy });
  });
}

/** Returns the actor to record for the sale of `cart`. Throws DiscountApprovalError if an approval is missing. */
export function authorizeDiscounts(database: Database, cart: Cart, cashierId: string): Actor {
  const approverId = resolveApprover(database, cart, [cashierId]);
  return { actorId: cashierId, approvedBy: approverId === cashierId ? null : approverId };
}

/** Returns null when the discounts are within the cashier limit. */
function resolveApprover(database: Database, cart: Cart, memberIds: Actor['approvedBy'][]): string | null {
  if (sumLimitedDiscounts(cart) <= computeLimit(cart, getStore(database).cashierDiscountLimitPercent)) return null;
  const approver = [...memberIds, cart.approvedBy]
    .map(memberId => findMember(database, memberId))
    .find(member => member?.status === 'active' && hasRole(member, 'manager'));
  if (!approver) throw new DiscountApprovalError(cart);
  return approver.id;
}

/** The rounding of a line sold by amount is excluded: it is under the price of one gram, and nobody chooses it. */
function sumLimitedDiscounts(cart: Cart): Halalas {
  return cart.discount + sumBy(cart.lines, getEnteredDiscount);
}

/** `percent` rounds differently on the cart and on each line, and a cashier may enter it either way. */
function computeLimit({ lines }: Cart, percent: number): Halalas {
  const applyPercent = (amount: Halalas) => multiplyByRatio(amount, percent, 100);
  return Math.max(
    applyPercent(computeGrossTotal(lines)),
    sumBy(lines, line => applyPercent(computeGrossTotal([line])))
  );
}

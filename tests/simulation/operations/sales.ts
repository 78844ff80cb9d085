import { and, eq } from 'drizzle-orm';

import { updateProduct } from '@/features/catalog/services/saveProduct';
import { checkClock } from '@/features/invoicing/services/clockCheck';
import { replaceDocument } from '@/features/onboarding/services/replaceDocument';
import { requestAllResubmissions } from '@/features/onboarding/services/taxStatus';
import { findActiveCart } from '@/features/sales/repositories/cartRepository';
import { getSale } from '@/features/sales/repositories/saleRepository';
import { addToCart, setCartDiscount } from '@/features/sales/services/cartEditing';
import { computeCartTotals } from '@/features/sales/services/cartTotals';
import { closeShift } from '@/features/sales/services/closeShift';
import { getReceipt } from '@/features/sales/services/receipt';
import { canVoidSale, getRefundableSale } from '@/features/sales/services/refundableSale';
import { getReturnableQuantity } from '@/features/sales/services/refundAmounts';
import { refundSale } from '@/features/sales/services/refundSale';
import { openShift } from '@/features/shifts/services/openShift';
import { recordCashMovement } from '@/features/shifts/services/recordCashMovement';
import { listBranches } from '@/features/stores/repositories/storeRepository';
import { encodeBranchDetails, updateBranch } from '@/features/stores/services/branches';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { documents } from '@/shared/database/schema/invoicing';
import { requireValue } from '@/shared/utils/errors';
import { HALALAS_PER_RIYAL } from '@/shared/utils/money';
import { buildReturnRequest, payCartBySplit, payCartInCash } from '@/tests/helpers/selling';

import { ignoreTransientError } from '../SimulatedDevice';
import type { Step } from '../simulationState';
import { drawEntries, drawQuantity } from './products';
import { buildMoveRows } from './stock';

const REFUNDABLE_RECEIPT_COUNT = 20;
/** The fake ZATCA rejects an invoice whose total ends in this many halalas. */
const REJECTED_HALALAS = 13;

export function sellProducts(step: Step): void {
  const { device, random } = step;
  const { app } = device;
  checkClock(app, app.actor);
  const entries = drawEntries(step, 3000);
  entries.forEach(({ product, quantity }) => addToCart(app, product, quantity));
  let { total } = computeCartTotals(requireValue(findActiveCart(app.database), 'the cart'));
  if (total >= REJECTED_HALALAS && random.drawBoolean(15)) {
    const discount = random.drawBoolean(25)
      ? (total - REJECTED_HALALAS) % HALALAS_PER_RIYAL
      : random.drawInteger(1, total);
    total = computeCartTotals(setCartDiscount(app, discount)).total;
  }
  const { sale } =
    total > 1 && random.drawBoolean(30)
      ? payCartBySplit(app, random.drawInteger(1, total - 1))
      : payCartInCash(app, total + random.drawInteger(0, 50_00));
  device.receipts.push(sale);
  step.expectedMoves.set(`sale ${sale.id}`, buildMoveRows(device.branchId, 'sale', -1, entries));
}

export function refundRecentSale({ device, random, expectedMoves }: Step): void {
  const { app, branchId, receipts } = device;
  const invoice = random.drawOptionalItem(
    receipts.slice(-REFUNDABLE_RECEIPT_COUNT).filter(({ type }) => type === 'invoice')
  );
  if (!invoice) return;
  const sale = getRefundableSale(app.database, invoice.id);
  const quantities = sale.lines.map(line => drawQuantity(random, line.sellMode, getReturnableQuantity(line)));
  if (quantities.every(quantity => quantity === 0)) return;
  const request = buildReturnRequest(sale.id, quantities);
  if (random.drawBoolean(30)) request.wasteReason = 'spoiled';
  const isVoid = canVoidSale(sale) && random.drawBoolean(30);
  refundSale(app, app.actor, isVoid ? { ...request, isVoid, method: 'original' } : request);
  const creditNote = getReceipt(app.database, request.creditNoteId).sale;
  receipts.push(creditNote);
  expectedMoves.set(`refund ${creditNote.id}`, [
    ...buildMoveRows(branchId, 'return', 1, creditNote.lines),
    ...buildMoveRows(branchId, 'waste', -1, request.wasteReason ? creditNote.lines : []),
  ]);
}

export function moveCash({ device: { app }, random }: Step): void {
  const direction = random.drawBoolean() ? 'paid_in' : 'paid_out';
  recordCashMovement(app, app.actor, { direction, amount: random.drawInteger(1, 50_00), reason: 'Change' });
}

export function changeShift({ device: { app }, random }: Step): void {
  closeShift(app, app.actor, random.drawInteger(0, 2000_00));
  openShift(app, app.actor, random.drawInteger(0, 500_00));
}

/** Corrects an item name of each rejected document, and signs its replacement offline. */
export function replaceRejectedDocuments({ device: { app }, index }: Pick<Step, 'device' | 'index'>): void {
  const rejectedDocuments = app.database
    .select({ saleId: documents.saleId })
    .from(documents)
    .where(and(eq(documents.zatcaState, 'rejected'), eq(documents.isReplaced, false)))
    .all();
  for (const { saleId } of rejectedDocuments) {
    const { productId } = requireValue(getSale(app.database, saleId).lines[0], `a line of sale ${saleId}`);
    updateProduct(app, app.actor, productId, { nameAr: `صنف ${index}` });
    replaceDocument(app, app.actor, saleId);
  }
}

/** Corrects each branch address online, and asks the issuing devices for replacements. */
export async function requestReplacements({ device: { app }, index }: Step): Promise<void> {
  try {
    for (const branch of listBranches(app.database)) {
      await updateBranch(app, branch.id, { ...encodeBranchDetails(branch), street: `شارع ${index}` });
    }
    if (countUnsyncedRecords(app.database, 'product') === 0) await requestAllResubmissions(app);
  } catch (error) {
    ignoreTransientError(error);
  }
}

import { listCountLines } from '@/features/inventory/repositories/countRepository';
import { saveCountLine, startCount, submitCount } from '@/features/inventory/services/counts';
import type { StockEntry } from '@/features/inventory/services/stockEntry';
import { listDestinationBranches, sendTransfer } from '@/features/inventory/services/transfers';
import { recordWaste, reverseWaste, WASTE_REASONS } from '@/features/inventory/services/waste';
import { listPurchases, type Purchase, type VatMode } from '@/features/purchasing/repositories/purchaseRepository';
import { receivePurchase, reversePurchase } from '@/features/purchasing/services/receiving';
import type { Schemas } from '@/shared/api/types';
import { encodeQuantity } from '@/shared/utils/quantity';
import { addDraft, buildLine } from '@/tests/helpers/purchasing';

import type { Row } from '../SimulationServer';
import type { Step } from '../simulationState';
import { drawEntries } from './products';

const RECENT_PURCHASE_COUNT = 10;

export function buildMoveRows(branchId: string, type: Schemas['MoveType'], sign: 1 | -1, entries: StockEntry[]): Row[] {
  return entries.map(({ productId, quantity }) => [branchId, productId, type, encodeQuantity(sign * quantity)]);
}

/** Some purchases stay drafts, which either device of the branch, or both, can receive later. */
export function buyProducts(step: Step): void {
  const { device, random } = step;
  const lines = drawEntries(step, 30_000).map(({ product, quantity }) =>
    buildLine(product, { quantity, price: random.drawInteger(30, 20_00) })
  );
  const draft = addDraft(device.app, lines, { vatMode: random.drawItem<VatMode>(['none', 'inclusive', 'exclusive']) });
  if (random.drawBoolean(70)) receiveDraft(step, draft);
}

export function receiveRecentDraft(step: Step): void {
  const draft = drawRecentPurchase(step, 'draft');
  if (draft) receiveDraft(step, draft);
}

export function reverseRecentPurchase(step: Step): void {
  const { app, branchId } = step.device;
  const purchase = drawRecentPurchase(step, 'received');
  if (!purchase) return;
  reversePurchase(app, app.actor, purchase.id);
  step.expectedMoves.set(`reversal ${purchase.id}`, buildMoveRows(branchId, 'purchase_reversal', -1, purchase.lines));
}

/** Half of the counts stay in progress, so that stock moves between counting and submitting. */
export function countStock(step: Step): void {
  const { app, branchId } = step.device;
  startCount(app, null);
  drawEntries(step, 50_000).forEach(entry => saveCountLine(app, entry));
  if (step.random.drawBoolean()) return;
  const lines = listCountLines(app.database);
  submitCount(app, app.actor);
  step.expectedCountLines.push(...lines.map(line => [branchId, line.productId, encodeQuantity(line.countedQuantity)]));
}

export function wasteStock(step: Step): void {
  const { device, random } = step;
  const { app, branchId } = device;
  const entry = random.drawItem(drawEntries(step, 4000));
  const waste = recordWaste(app, app.actor, { ...entry, reason: random.drawItem(WASTE_REASONS) });
  step.expectedMoves.set(`waste ${waste.id}`, buildMoveRows(branchId, 'waste', -1, [entry]));
  if (random.drawBoolean(80)) return;
  reverseWaste(app, app.actor, waste);
  step.expectedMoves.set(`reversal ${waste.id}`, buildMoveRows(branchId, 'waste', 1, [entry]));
}

export function transferStock(step: Step): void {
  const { app, branchId } = step.device;
  const lines = drawEntries(step, 10_000);
  const destinationBranchId = step.random.drawItem(listDestinationBranches(app.database)).id;
  sendTransfer(app, app.actor, { destinationBranchId, lines });
  step.expectedMoves.set(`transfer ${step.index}`, [
    ...buildMoveRows(branchId, 'transfer_out', -1, lines),
    ...buildMoveRows(destinationBranchId, 'transfer_in', 1, lines),
  ]);
}

function receiveDraft({ device: { app, branchId }, expectedMoves }: Step, draft: Purchase): void {
  receivePurchase(app, app.actor, draft.id);
  expectedMoves.set(`purchase ${draft.id}`, buildMoveRows(branchId, 'purchase', 1, draft.lines));
}

function drawRecentPurchase({ device, random }: Step, status: Purchase['status']): Purchase | undefined {
  const purchases = listPurchases(device.app.database, RECENT_PURCHASE_COUNT);
  return random.drawOptionalItem(purchases.filter(purchase => purchase.status === status));
}

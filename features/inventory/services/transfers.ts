import { type Branch, getBranch, listActiveBranches } from '@/features/stores/repositories/storeRepository';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';
import { encodeQuantity } from '@/shared/utils/quantity';

import { checkQuantity, MAX_RECORD_LINES, type StockEntry } from './stockEntry';
import { applyLocalMoves } from './stockMoves';

interface NewTransfer {
  destinationBranchId: string;
  lines: StockEntry[];
}

export function listDestinationBranches(database: Database): Branch[] {
  const ownBranchId = getBranch(database).id;
  return listActiveBranches(database).filter(branch => branch.id !== ownBranchId);
}

/** Subtracts the lines from this branch. The server adds them to the destination, at this branch's average cost. */
export function sendTransfer(context: ServiceContext, actor: Actor, transfer: NewTransfer): void {
  const { destinationBranchId, lines } = transfer;
  checkTransfer(context.database, transfer);
  runTransaction(context.database, () => {
    const record = appendRecord(context, actor, 'transfer', {
      destination_branch_id: destinationBranchId,
      lines: lines.map(line => ({ product_id: line.productId, quantity: encodeQuantity(line.quantity) })),
    });
    const moves = lines.map(({ productId, quantity }) => ({
      type: 'transfer_out' as const,
      productId,
      quantity: -quantity,
    }));
    applyLocalMoves(context, record, moves);
  });
}

function checkTransfer(database: Database, { destinationBranchId, lines }: NewTransfer): void {
  if (!listDestinationBranches(database).some(branch => branch.id === destinationBranchId)) {
    throw new RuleError(
      'inventory.errors.invalidDestination',
      `destinationBranchId=${destinationBranchId} is not another active branch`
    );
  }
  if (lines.length === 0) throw new RuleError('inventory.errors.noLines', 'Expected at least one line, found none');
  if (lines.length > MAX_RECORD_LINES) {
    const message = `Expected at most ${MAX_RECORD_LINES} lines, found ${lines.length}`;
    throw new RuleError('inventory.errors.tooManyLines', message, { limit: MAX_RECORD_LINES });
  }
  lines.forEach(line => checkQuantity(line.quantity));
}

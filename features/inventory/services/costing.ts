/** The weighted average cost rule. The server has the same rule, tested from the same vectors. */
import type { Schemas } from '@/shared/api/types';
import type { StockReceipt } from '@/shared/database/schema/inventory';
import { type Halalas, MAX_AMOUNT, multiplyPrice } from '@/shared/utils/money';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

const RECEIPT_TYPES: Schemas['MoveType'][] = ['purchase', 'transfer_in'];
const RECENT_RECEIPT_LIMIT = 5;

export interface Balance {
  quantity: Thousandths;
  averageCost: Halalas;
  /** Oldest first. They let a reversal recompute the average without the move history. */
  recentReceipts: StockReceipt[];
}

export interface Move {
  type: Schemas['MoveType'];
  quantity: Thousandths;
  cost?: Halalas | null;
  referenceId?: string | null;
}

interface Valuation {
  balance: Balance;
  cost: Halalas;
  /** The correction to the cost of earlier moves. Negative if they were valued too low. */
  costAdjustment: Halalas;
}

export function applyMove(balance: Balance, { type, quantity, cost = null, referenceId = null }: Move): Valuation {
  const movedBalance = { ...balance, quantity: balance.quantity + quantity };
  const costAtAverage = multiplyPrice(balance.averageCost, quantity);
  if (cost === null) return { balance: movedBalance, cost: costAtAverage, costAdjustment: 0 };
  if (type === 'purchase_reversal') {
    const receipt = balance.recentReceipts.find(
      candidate => candidate.referenceId === referenceId && candidate.quantity === -quantity && candidate.cost === -cost
    );
    if (receipt) return reverseReceipt(balance, receipt);
  }
  if (quantity > 0 && RECEIPT_TYPES.includes(type)) return addReceipt(balance, { referenceId, quantity, cost });
  if (quantity > 0 && balance.quantity > 0 && cost !== costAtAverage) {
    const averageCost = computeAverageCost(balance, quantity, cost);
    return { balance: { ...movedBalance, averageCost }, cost, costAdjustment: 0 };
  }
  return { balance: movedBalance, cost, costAdjustment: costAtAverage - cost };
}

function computeAverageCost(balance: Balance, quantity: Thousandths, cost: Halalas): Halalas {
  // An average of zero means that the cost is unknown, as after an opening count.
  const weight = balance.averageCost === 0 ? 0 : Math.max(balance.quantity, 0);
  const totalValue = BigInt(weight) * BigInt(balance.averageCost) + BigInt(cost) * BigInt(QUANTITY_SCALE);
  const totalQuantity = BigInt(weight + quantity);
  const roundedAverage = (2n * totalValue + totalQuantity) / (2n * totalQuantity);
  return Math.min(Number(roundedAverage), MAX_AMOUNT);
}

function addReceipt(balance: Balance, move: Pick<StockReceipt, 'referenceId' | 'quantity' | 'cost'>): Valuation {
  const averageCost = computeAverageCost(balance, move.quantity, move.cost);
  const receipt = { ...move, previousQuantity: balance.quantity, previousAverageCost: balance.averageCost };
  const recentReceipts = [...balance.recentReceipts, receipt].slice(-RECENT_RECEIPT_LIMIT);
  const oversoldQuantity = Math.min(balance.quantity, 0);
  return {
    balance: { quantity: balance.quantity + move.quantity, averageCost, recentReceipts },
    cost: move.cost,
    costAdjustment: multiplyPrice(averageCost - balance.averageCost, oversoldQuantity),
  };
}

/** Replays the moves since `receipt` with and without it, and books the difference. */
function reverseReceipt(balance: Balance, receipt: StockReceipt): Valuation {
  const receiptIndex = balance.recentReceipts.indexOf(receipt);
  const openingBalance = {
    quantity: receipt.previousQuantity,
    averageCost: receipt.previousAverageCost,
    recentReceipts: balance.recentReceipts.slice(0, receiptIndex),
  };
  const moves = rebuildMoves(balance.recentReceipts.slice(receiptIndex), balance.quantity);
  const booked = replayMoves(openingBalance, moves);
  const corrected = replayMoves(openingBalance, moves.slice(1));
  return {
    balance: corrected.balance,
    cost: -receipt.cost,
    costAdjustment: corrected.totalCost - booked.totalCost + receipt.cost,
  };
}

/** Returns each receipt, followed by the net of the other moves before the next receipt. */
function rebuildMoves(receipts: StockReceipt[], finalQuantity: Thousandths): Move[] {
  return receipts.flatMap((receipt, index): Move[] => {
    const endQuantity = receipts[index + 1]?.previousQuantity ?? finalQuantity;
    return [
      { ...receipt, type: 'purchase' },
      { type: 'sale', quantity: endQuantity - receipt.previousQuantity - receipt.quantity },
    ];
  });
}

function replayMoves(openingBalance: Balance, moves: Move[]): { balance: Balance; totalCost: Halalas } {
  let balance = openingBalance;
  let totalCost = 0;
  for (const move of moves) {
    const valuation = applyMove(balance, move);
    balance = valuation.balance;
    totalCost += valuation.cost + valuation.costAdjustment;
  }
  return { balance, totalCost };
}

import type { Schemas } from '@/shared/api/types';
import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity, encodeQuantity } from '@/shared/utils/quantity';
import vectors from '@/tests/vectors/averageCost.json';

import { applyMove, type Balance } from './costing';

test.each(vectors)('$name', ({ opening, moves, expected }) => {
  const balance: Balance = {
    quantity: decodeQuantity(opening.quantity),
    averageCost: decodeMoney(opening.averageCost),
    recentReceipts: [],
  };
  let valuation = { balance, cost: 0, costAdjustment: 0 };
  for (const { type, quantity, cost, reference } of moves) {
    valuation = applyMove(valuation.balance, {
      type: type as Schemas['MoveType'],
      quantity: decodeQuantity(quantity),
      cost: cost === null ? null : decodeMoney(cost),
      referenceId: reference?.toString(),
    });
  }
  expect({
    quantity: encodeQuantity(valuation.balance.quantity),
    averageCost: encodeMoney(valuation.balance.averageCost),
    lastCost: encodeMoney(valuation.cost),
    lastAdjustment: encodeMoney(valuation.costAdjustment),
  }).toEqual(expected);
});

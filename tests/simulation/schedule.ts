import * as faults from './operations/faults';
import * as products from './operations/products';
import * as sales from './operations/sales';
import * as stock from './operations/stock';
import type { Random } from './Random';
import type { Operation, Step } from './simulationState';

const TOTAL_WEIGHT = 2000;
/** Every remaining step is a sale. */
const OPERATION_WEIGHTS: [operation: Operation, weight: number, maxCount?: number][] = [
  // Each restore replays every record, so without a limit the duration of a run would be quadratic.
  [faults.restoreDatabase, 1, 10],
  [faults.dumpDatabase, 4],
  [faults.killServer, 3],
  // The limit keeps a run within the 30 days for which devices retain their history.
  [faults.expireTokens, 10, 100],
  [faults.changeZatcaMode, 14],
  [faults.restartDevice, 12],
  [faults.changeDeviceClock, 30],
  [faults.changeConnectivity, 60],
  [startSync, 160],
  [products.createProduct, 8],
  [products.repriceProducts, 130],
  [stock.buyProducts, 90],
  [stock.receiveRecentDraft, 70],
  [stock.reverseRecentPurchase, 20],
  [stock.countStock, 100],
  [stock.wasteStock, 90],
  [stock.transferStock, 70],
  [sales.moveCash, 40],
  [sales.changeShift, 30],
  [sales.replaceRejectedDocuments, 40],
  [sales.requestReplacements, 8],
  [sales.refundRecentSale, 150],
];

/** Shuffles a fixed mix. Counts are rounded up, so a short run has the rare faults too. */
export function scheduleOperations(random: Random, stepCount: number): Operation[] {
  const weightedOperations = OPERATION_WEIGHTS.flatMap(([operation, weight, maxCount = stepCount]) =>
    Array<Operation>(Math.min(Math.ceil((stepCount * weight) / TOTAL_WEIGHT), maxCount)).fill(operation)
  );
  const operations = Array.from({ length: stepCount }, (_, index) => weightedOperations[index] ?? sales.sellProducts);
  return random.drawItems(operations, stepCount);
}

function startSync({ device }: Step): Promise<void> {
  return device.startSync();
}

import * as fc from 'fast-check';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { sumBy } from '@/shared/utils/decimal';
import { addOnlineBranch, createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { getQuantity } from '@/tests/helpers/stock';

import { countProduct } from './counts';
import { fetchVariances } from './countVariance';
import { fetchCountPage, fetchMovePage } from './stockHistory';
import { listDestinationBranches, sendTransfer } from './transfers';
import { recordWaste, reverseWaste } from './waste';

const OPERATION_KINDS = ['sell', 'waste', 'reverseWaste', 'count', 'transfer', 'sync'] as const;
const operationArbitrary = fc.record({
  kind: fc.constantFrom(...OPERATION_KINDS),
  deviceIndex: fc.nat(2),
  quantity: fc.integer({ min: 100, max: 20_000 }),
});

/** Two devices in one branch, and one in another. */
let devices: OnlineDevice[];

beforeAll(async () => {
  const firstDevice = await createOnlineDevice();
  const { contact } = firstDevice;
  const secondDevice = await createOnlineDevice({ contact });
  const branchId = await addOnlineBranch(firstDevice);
  devices = [firstDevice, secondDevice, await createOnlineDevice({ contact, branchId })];
  await syncAllDevices();
});

/** The second round gives each device what the later ones pushed in the first. */
async function syncAllDevices() {
  for (const device of [...devices, ...devices]) await runSyncCycle(device);
}

function performOperation(
  device: OnlineDevice,
  kind: (typeof OPERATION_KINDS)[number],
  product: Product,
  quantity: number
) {
  const { actor, database } = device;
  const entry = { productId: product.id, quantity };
  switch (kind) {
    case 'sell':
      return sellProduct(device, product, quantity);
    case 'waste':
      return recordWaste(device, actor, { ...entry, reason: 'spoiled' });
    case 'reverseWaste':
      return reverseWaste(device, actor, recordWaste(device, actor, { ...entry, reason: 'damaged' }));
    case 'count':
      return countProduct(device, actor, entry);
    case 'transfer':
      return sendTransfer(device, actor, {
        destinationBranchId: listDestinationBranches(database)[0]!.id,
        lines: [entry],
      });
    case 'sync':
      return runSyncCycle(device);
  }
}

test("after sync, each device's level equals the sum of the server's moves in its branch", async () => {
  const property = fc.asyncProperty(fc.array(operationArbitrary, { minLength: 6, maxLength: 12 }), async operations => {
    const product = addProduct(devices[0]!);
    for (const device of devices) await runSyncCycle(device);
    for (const { kind, deviceIndex, quantity } of operations) {
      await performOperation(devices[deviceIndex]!, kind, product, quantity);
    }
    await syncAllDevices();
    for (const device of devices) {
      const { moves } = await fetchMovePage(device, product.id, null);
      expect(countUnsyncedRecords(device.database)).toBe(0);
      expect(getQuantity(device, product)).toBe(sumBy(moves, move => move.quantity));
    }
  });
  await fc.assert(property, { numRuns: 6 });
});

test("a count is unaffected by another device's earlier offline sale", async () => {
  const [countingDevice, sellingDevice] = devices as [OnlineDevice, OnlineDevice];
  const product = addProduct(countingDevice);
  countProduct(countingDevice, countingDevice.actor, { productId: product.id, quantity: 50_000 });
  await syncAllDevices();

  sellProduct(sellingDevice, product, 5000);
  await runSyncCycle(countingDevice);
  countProduct(countingDevice, countingDevice.actor, { productId: product.id, quantity: 45_000 });
  await syncAllDevices();

  expect([getQuantity(countingDevice, product), getQuantity(sellingDevice, product)]).toEqual([45_000, 45_000]);
  const { counts } = await fetchCountPage(countingDevice, null);
  expect(await fetchVariances(countingDevice, counts[0]!.id)).toMatchObject([{ variance: 0 }]);
});

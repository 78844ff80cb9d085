import path from 'node:path';

import { addOnlineBranch } from '@/tests/helpers/onlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { FaultyNetwork } from './FaultyNetwork';
import type { Random } from './Random';
import { SimulatedDevice } from './SimulatedDevice';
import type { Row, SimulationServer } from './SimulationServer';

const UNIT_PRICES = [5_13, 1_00, 12_50];
const WEIGHT_PRICES = [8_50, 3_80, 35_00, 6_95, 99];

export interface Simulation {
  server: SimulationServer;
  network: FaultyNetwork;
  devices: SimulatedDevice[];
  temporaryDirectory: string;
  /** Oldest first. */
  dumpPaths: string[];
  /**
   * The branch id, product id, type and quantity of each stock move, except the adjustments that the server derives.
   * They are keyed by event, because two devices can receive or reverse the same purchase.
   */
  expectedMoves: Map<string, Row[]>;
  /** The branch id, product id and quantity of each counted line. */
  expectedCountLines: Row[];
}

export interface Step extends Simulation {
  index: number;
  random: Random;
  device: SimulatedDevice;
}

export type Operation = (step: Step) => void | Promise<void>;

/** Sets up a store with two branches, two synced devices in each, and a dump of that state. */
export async function createSimulation(
  server: SimulationServer,
  temporaryDirectory: string,
  random: Random
): Promise<Simulation> {
  process.env.TEST_SERVER_URL = await server.url;
  const network = new FaultyNetwork(random.createChild('network'));
  const devices: SimulatedDevice[] = [];

  async function addDevice(options: { contact?: string; branchId?: string }): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(path.join(temporaryDirectory, `${devices.length}.sqlite`), server, network);
    await device.registerInstall(options);
    devices.push(device);
    return device;
  }

  const { app, branchId: firstBranchId } = await addDevice({});
  const secondBranchId = await addOnlineBranch(app);
  for (const branchId of [firstBranchId, secondBranchId, secondBranchId]) {
    await addDevice({ contact: app.contact, branchId });
  }
  UNIT_PRICES.forEach(price => addProduct(app, { price, sellMode: 'unit' }));
  WEIGHT_PRICES.forEach(price => addProduct(app, { price, sellMode: 'weight' }));
  await syncDevices(devices);
  const dumpPath = path.join(temporaryDirectory, 'setup.dump');
  await server.writeDump(dumpPath);
  return {
    server,
    network,
    devices,
    temporaryDirectory,
    dumpPaths: [dumpPath],
    expectedMoves: new Map(),
    expectedCountLines: [],
  };
}

export async function syncDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    await device.startSync();
    await device.waitForSync();
  }
}

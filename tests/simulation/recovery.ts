import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS } from '@/shared/utils/dates';

import { replaceRejectedDocuments } from './operations/sales';
import type { SimulationServer } from './SimulationServer';
import { type Simulation, syncDevices } from './simulationState';

const MAX_ROUND_COUNT = 12;
/** Longer than the lease of a killed worker and the longest backoff. */
const ROUND_DURATION_MS = 40 * MINUTE_MS;
const POLL_INTERVAL_MS = 250;
const WORKER_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Stops the faults, and then syncs, advances time and replaces rejected documents until all are reported. It writes
 * nothing to the server's database, so a queue that the product fails to resume stays pending.
 */
export async function recoverFromFaults({ server, network, devices }: Simulation, stepCount: number): Promise<void> {
  network.hasFaults = false;
  for (const device of devices) {
    await device.waitForSync();
    device.isOnline = true;
    device.clockErrorMs = 0;
  }
  await network.deliverDelayedRequests();
  await server.setZatcaMode('available');
  await syncDevices(devices);
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT && (await hasUnreportedDocuments(server)); roundIndex++) {
    await server.advanceTime(ROUND_DURATION_MS);
    await waitForWorker(server);
    await syncDevices(devices);
    devices.forEach(device => replaceRejectedDocuments({ device, index: stepCount + roundIndex }));
    await syncDevices(devices);
  }
  await syncDevices(devices);
}

async function hasUnreportedDocuments(server: SimulationServer): Promise<boolean> {
  const rows = await server.selectRows(
    "SELECT 1 FROM submissions WHERE state <> 'reported' AND NOT is_replaced LIMIT 1"
  );
  return rows.length > 0;
}

/** Waits until no queue is due or leased. */
async function waitForWorker(server: SimulationServer): Promise<void> {
  const deadline = Date.now() + WORKER_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const rows = await server.selectRows('SELECT 1 FROM csids WHERE next_report_at < %(lease_end)s', {
      lease_end: new Date(server.getTime() + 2 * MINUTE_MS).toISOString(),
    });
    if (rows.length === 0) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`A reporting queue is still due after ${WORKER_TIMEOUT_MS} ms`);
}

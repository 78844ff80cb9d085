import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { findViolations, type Violation } from './invariants/findViolations';
import { Random } from './Random';
import { recoverFromFaults } from './recovery';
import { scheduleOperations } from './schedule';
import { SimulationServer } from './SimulationServer';
import { createSimulation, type Operation, type Simulation } from './simulationState';

export interface SimulationResult {
  /** How often each operation ran and each network fault occurred, and the number of receipts and rejections. */
  counts: Record<string, number>;
  violations: Violation[];
}

export async function runSimulation(seed: number, stepCount: number): Promise<SimulationResult> {
  const random = new Random(String(seed));
  const operations = scheduleOperations(random, stepCount);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'ghalla-simulation-'));
  const server = new SimulationServer();
  try {
    const simulation = await createSimulation(server, temporaryDirectory, random);
    await runSteps(simulation, operations, random);
    await recoverFromFaults(simulation, stepCount);
    return { counts: await countEvents(simulation, operations), violations: await findViolations(simulation) };
  } finally {
    await server.stopProcesses();
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function runSteps(simulation: Simulation, operations: Operation[], runRandom: Random): Promise<void> {
  simulation.network.hasFaults = true;
  for (const [index, runOperation] of operations.entries()) {
    // Timing decides how many values a step draws, and must not change the steps after it.
    const random = runRandom.createChild(index);
    try {
      await runOperation({ ...simulation, index, random, device: random.drawItem(simulation.devices) });
    } catch (cause) {
      throw new Error(`${runOperation.name} failed at step index ${index}: ${(cause as Error).stack}`, { cause });
    }
    // Lets the sync cycles in flight continue.
    await setImmediate();
  }
}

async function countEvents({ server, network, devices }: Simulation, operations: Operation[]) {
  const counts: Record<string, number> = {
    receipts: devices.flatMap(device => device.receipts).length,
    rejections: (await server.selectRows("SELECT 1 FROM submissions WHERE state = 'rejected'")).length,
    ...Object.fromEntries(network.faultCounts),
  };
  for (const name of operations.map(operation => operation.name).sort()) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/utils/dates';

import type { ZatcaMode } from '../SimulationServer';
import type { Step } from '../simulationState';

const CLOCK_ERRORS_MS = [2 * MINUTE_MS, 20 * MINUTE_MS, 3 * HOUR_MS, DAY_MS, 400 * DAY_MS];
const MAX_INTERRUPTION_DELAY_MS = 150;
const RESTORABLE_DUMP_COUNT = 2;

export function changeConnectivity({ device, random }: Step): void {
  device.isOnline = random.drawBoolean(75);
}

export async function restartDevice({ device, random }: Step): Promise<void> {
  await device.startSync();
  await setTimeout(random.drawInteger(0, MAX_INTERRUPTION_DELAY_MS));
  await device.restartApp();
}

/** Sets a correct clock wrong, or a wrong one right. */
export function changeDeviceClock({ device, random }: Step): void {
  device.clockErrorMs = device.clockErrorMs === 0 ? random.drawItem([1, -1]) * random.drawItem(CLOCK_ERRORS_MS) : 0;
}

/** Advances every clock by more than the lifetime of a session token. */
export function expireTokens({ server, random }: Step): Promise<void> {
  return server.advanceTime(random.drawInteger(HOUR_MS, 6 * HOUR_MS));
}

export function changeZatcaMode({ server, random }: Step): Promise<void> {
  return server.setZatcaMode(random.drawItem<ZatcaMode>(['available', 'available', 'drop_requests', 'drop_responses']));
}

export async function killServer(step: Step): Promise<void> {
  await startRequests(step);
  await step.server.restartProcess();
}

export async function dumpDatabase({ server, temporaryDirectory, dumpPaths, index }: Step): Promise<void> {
  const dumpPath = path.join(temporaryDirectory, `${index}.dump`);
  await server.writeDump(dumpPath);
  dumpPaths.push(dumpPath);
  await Promise.all(dumpPaths.splice(0, dumpPaths.length - RESTORABLE_DUMP_COUNT).map(oldPath => rm(oldPath)));
}

export async function restoreDatabase(step: Step): Promise<void> {
  await startRequests(step);
  await step.server.restoreDump(step.random.drawItem(step.dumpPaths));
}

/** Returns while requests are likely to be in flight. */
async function startRequests({ devices, random }: Step): Promise<void> {
  await Promise.all(devices.map(device => device.startSync()));
  await setTimeout(random.drawInteger(0, MAX_INTERRUPTION_DELAY_MS));
}

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';

import { DAY_MS, decodeInstant, MINUTE_MS } from '../utils/dates';
import { appendRecord } from './outbox';
import { estimateServerTime, saveSyncState } from './syncState';

const PULL_TIME = decodeInstant('2026-02-17T09:00:00Z');

let device: ActiveDevice;

function pullWithClockError(errorMs: number): void {
  saveSyncState(device.database, { cursor: '', epoch: '', pulledAt: PULL_TIME + errorMs, clockOffsetMs: -errorMs });
}

function setDeviceTime(instant: number): void {
  device.platform.clock.getTime = () => instant;
}

beforeEach(async () => {
  device = await createOfflineDevice({ hasOpenShift: false });
});

test('a constant clock error is corrected by the offset of the last pull', () => {
  pullWithClockError(DAY_MS);
  setDeviceTime(PULL_TIME + DAY_MS + MINUTE_MS);
  expect(estimateServerTime(device)).toBe(PULL_TIME + MINUTE_MS);
});

test('a fast clock that is set right offline is not corrected a second time', () => {
  pullWithClockError(DAY_MS);
  setDeviceTime(PULL_TIME + MINUTE_MS);
  expect(estimateServerTime(device)).toBe(PULL_TIME + MINUTE_MS);
});

test('a clock that is reset to the past does not date records before the last pull', () => {
  pullWithClockError(0);
  setDeviceTime(PULL_TIME - 400 * DAY_MS);
  expect(estimateServerTime(device)).toBe(PULL_TIME);
});

test('records stay in order while the clock is in the past', () => {
  pullWithClockError(0);
  setDeviceTime(PULL_TIME - DAY_MS);
  const { occurredAt } = appendRecord(device, device.actor, 'waste_reversal', { waste_id: 'id' });
  expect(estimateServerTime(device)).toBeGreaterThan(occurredAt);
});

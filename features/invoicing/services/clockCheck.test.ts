import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { listPendingPayloads } from '@/shared/database/outbox';
import { saveSyncState } from '@/shared/database/syncState';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/utils/dates';
import { setClockError } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { findClockWarning } from '../repositories/clockWarningRepository';
import { checkClock, confirmClock } from './clockCheck';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function measureOffset(clockOffsetMs: number) {
  saveSyncState(device.database, { cursor: '', epoch: '', clockOffsetMs, pulledAt: Date.now() });
  checkClock(device, device.actor);
}

function sellThenMoveClock(errorMs: number) {
  sellProduct(device, addProduct(device));
  setClockError(device, errorMs);
  checkClock(device, device.actor);
}

function listLoggedWarnings() {
  return listPendingPayloads(device.database, 'clock_warning').map(entry => [entry.reason, entry.is_confirmed]);
}

test.each([
  [5 * MINUTE_MS, undefined],
  [5 * MINUTE_MS + 1, 'server_offset'],
  [-5 * MINUTE_MS - 1, 'server_offset'],
])('an offset of %d ms raises the warning %s', (offsetMs, expected) => {
  measureOffset(offsetMs);
  expect(findClockWarning(device.database)?.reason).toBe(expected);
});

test('one wrong clock is logged once across pulls', () => {
  measureOffset(HOUR_MS);
  measureOffset(HOUR_MS + 80);
  expect(listLoggedWarnings()).toEqual([['server_offset', false]]);
});

test('correcting the clock withdraws the warning', () => {
  measureOffset(HOUR_MS);
  measureOffset(0);
  expect(findClockWarning(device.database)).toBeUndefined();
});

test('a confirmation is logged, and lasts until the clock changes again', () => {
  measureOffset(HOUR_MS);
  confirmClock(device, device.actor);
  measureOffset(HOUR_MS);
  measureOffset(DAY_MS);
  expect(listLoggedWarnings().map(([, isConfirmed]) => isConfirmed)).toEqual([false, true, false]);
});

test('a clock earlier than the last document is detected offline', () => {
  sellThenMoveClock(-HOUR_MS);
  expect(listLoggedWarnings()).toEqual([['before_last_document', false]]);
});

test('selling with the earlier clock does not dismiss the warning', () => {
  sellThenMoveClock(-HOUR_MS);
  sellThenMoveClock(-HOUR_MS);
  expect(findClockWarning(device.database)).toMatchObject({ isConfirmed: false });
});

test('confirming a corrected clock ends the warning that a future-dated sale raised', () => {
  setClockError(device, 400 * DAY_MS);
  sellThenMoveClock(0);
  confirmClock(device, device.actor);
  expect(findClockWarning(device.database)).toBeUndefined();
  expect(listLoggedWarnings().at(-1)).toEqual(['before_last_document', true]);
});

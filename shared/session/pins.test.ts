import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { TEST_PIN } from '@/dev/standIns/sampleStore';

import type { PlatformServices } from '../platform/PlatformServices';
import { DAY_MS } from '../utils/dates';
import { getRetryDelayMs, isWeakPin, storePin, verifyPin } from './pins';

const USER_ID = 'user';
let platform: PlatformServices;
let now: number;

function enterWrongPins(count: number) {
  for (let index = 0; index < count; index++) {
    now += getRetryDelayMs(platform, USER_ID);
    verifyPin(platform, USER_ID, '9999');
  }
}

beforeEach(() => {
  now = Date.UTC(2027, 0, 8);
  platform = createNodeServices({ clock: { getTime: () => now } });
  storePin(platform, USER_ID, TEST_PIN);
});

test('only the stored PIN is accepted', () => {
  expect(['2581', '', TEST_PIN].map(pin => verifyPin(platform, USER_ID, pin))).toEqual([false, false, true]);
});

test('a user without a PIN is refused', () => {
  expect(verifyPin(platform, 'other', TEST_PIN)).toBe(false);
});

test.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [9, 480],
  [10, 900],
  [2000, 900],
])('%i failures delay the next attempt by %i s', (failureCount, expectedSeconds) => {
  enterWrongPins(failureCount);
  expect(getRetryDelayMs(platform, USER_ID)).toBe(expectedSeconds * 1000);
});

test('the correct PIN is refused during a delay', () => {
  enterWrongPins(5);
  expect(verifyPin(platform, USER_ID, TEST_PIN)).toBe(false);
});

test('the correct PIN resets the failure count', () => {
  enterWrongPins(4);
  verifyPin(platform, USER_ID, TEST_PIN);
  enterWrongPins(4);
  expect(getRetryDelayMs(platform, USER_ID)).toBe(0);
});

test("one user's failures do not delay another user", () => {
  storePin(platform, 'other', TEST_PIN);
  enterWrongPins(5);
  expect(verifyPin(platform, 'other', TEST_PIN)).toBe(true);
});

test('setting the clock back does not extend the delay', () => {
  enterWrongPins(5);
  now -= DAY_MS;
  getRetryDelayMs(platform, USER_ID);
  now += 30_000;
  expect(verifyPin(platform, USER_ID, TEST_PIN)).toBe(true);
});

test('repeated and consecutive digits are weak', () => {
  expect(['0000', '1234', '9876', '1122', '0731'].filter(isWeakPin)).toEqual(['0000', '1234', '9876']);
});

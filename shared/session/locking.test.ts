import { createNodeServices } from '@/dev/standIns/createNodeServices';

import type { PlatformServices } from '../platform/PlatformServices';
import { MINUTE_MS } from '../utils/dates';
import { Session } from './Session';

let platform: PlatformServices;
let session: Session;
let now: number;

const isLockedAfterRestart = async () => (await Session.load(platform)).store.getState().isLocked;

beforeEach(async () => {
  now = Date.UTC(2027, 0, 8);
  platform = createNodeServices({ clock: { getTime: () => now } });
  session = await Session.load(platform);
  await session.setActiveUser('user');
});

test('a restart locks the session', async () => {
  expect(await isLockedAfterRestart()).toBe(true);
});

test('an announced reload skips the lock once', async () => {
  await session.allowUnlockedReload();
  expect([await isLockedAfterRestart(), await isLockedAfterRestart()]).toEqual([false, true]);
});

test('an announced reload expires', async () => {
  await session.allowUnlockedReload();
  now += MINUTE_MS;
  expect(await isLockedAfterRestart()).toBe(true);
});

test('a reload from the lock screen stays locked', async () => {
  await session.lockApp();
  await session.allowUnlockedReload();
  expect(await isLockedAfterRestart()).toBe(true);
});

test('locking cancels an announced reload', async () => {
  await session.allowUnlockedReload();
  await session.lockApp();
  expect(await isLockedAfterRestart()).toBe(true);
});

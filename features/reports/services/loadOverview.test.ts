import { findMember, type Member } from '@/features/auth/repositories/memberRepository';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { setOnline } from '@/tests/helpers/server';

import { loadOverview } from './loadOverview';

const filter = { period: 'today', branchId: undefined } as const;
let device: OnlineDevice;
let member: Member;

beforeAll(async () => {
  device = await createOnlineDevice();
  member = { ...findMember(device.database, device.actor.actorId)!, branchIds: ['first', 'second'] };
  await loadOverview(device, { member, filter });
});

beforeEach(() => setOnline(device.platform, false));

function respondWithStatus(status: number): void {
  device.platform.fetch = () => Promise.resolve(new Response('{}', { status }));
}

test('offline, a member gets their last report', async () => {
  expect(await loadOverview(device, { member, filter })).toHaveProperty('cached.report.sales.net_sales', '0.00');
});

test.each<[string, Partial<Member>]>([
  ['another member', { id: 'another' }],
  ['the same member in a lower role', { role: 'manager' }],
  ['the same member with fewer branches', { branchIds: ['first'] }],
])('the last report is withheld from %s', async (_description, change) => {
  const result = await loadOverview(device, { member: { ...member, ...change }, filter });
  expect(result).toEqual({ isOffline: true, cached: undefined });
});

test('a gateway error counts as offline', async () => {
  respondWithStatus(502);
  expect(await loadOverview(device, { member, filter })).toHaveProperty('cached.report');
});

test('a refusal is not answered from the cache', async () => {
  respondWithStatus(403);
  await expect(loadOverview(device, { member, filter })).rejects.toMatchObject({ status: 403 });
});

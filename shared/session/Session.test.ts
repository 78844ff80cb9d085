import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { dropNextResponse } from '@/tests/helpers/server';

import { readData } from '../api/client';

let device: OnlineDevice;

const fetchContact = async () => (await readData(device.api.GET('/account'))).contact;

beforeEach(async () => {
  device = await createOnlineDevice();
  await device.session.saveLogin({ ...device.session.findLogin()!, sessionToken: 'expired' });
});

test('concurrent requests with an expired token all succeed', async () => {
  expect(await Promise.all([fetchContact(), fetchContact()])).toEqual([device.contact, device.contact]);
});

test('the login survives a lost refresh response', async () => {
  dropNextResponse(device.platform, '/auth/refresh');
  await expect(fetchContact()).rejects.toThrow('unreachable');
  expect(await fetchContact()).toBe(device.contact);
});

test('a refused refresh token signs the user out', async () => {
  await device.session.saveLogin({ ...device.session.findLogin()!, refreshToken: 'revoked' });
  await expect(fetchContact()).rejects.toMatchObject({ status: 401 });
  expect(device.session.findLogin()).toBeUndefined();
});

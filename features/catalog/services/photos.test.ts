import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { DAY_MS } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { readThumbnail } from '@/tests/helpers/photos';
import { addProduct } from '@/tests/helpers/selling';

import { findPhotoUri } from '../repositories/photoRepository';
import { updatePhotoCache, uploadPhoto } from './photos';

let device: OnlineDevice;

beforeEach(async () => {
  device = await createOnlineDevice();
});

test('another device caches the photo of a pulled product', async () => {
  const imageKey = await uploadPhoto(device, readThumbnail());
  addProduct(device, { imageKey });
  await runSyncCycle(device);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  await updatePhotoCache(otherDevice);
  expect(findPhotoUri(otherDevice.database, imageKey)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('a photo that the server lacks is requested once', async () => {
  addProduct(device, { imageKey: `photo:${device.platform.crypto.generateId()}` });
  const sendRequest = jest.spyOn(device.platform, 'fetch');
  const missingKeys = new Set<string>();
  await updatePhotoCache(device, missingKeys);
  await updatePhotoCache(device, missingKeys);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a photo that no product uses is kept for a day, then evicted', async () => {
  const imageKey = await uploadPhoto(device, readThumbnail());
  await updatePhotoCache(device);
  expect(findPhotoUri(device.database, imageKey)).toBeDefined();
  device.platform.clock = { getTime: () => Date.now() + 2 * DAY_MS };
  await updatePhotoCache(device);
  expect(findPhotoUri(device.database, imageKey)).toBeUndefined();
});

test('a photo in use is not downloaded again', async () => {
  addProduct(device, { imageKey: await uploadPhoto(device, readThumbnail()) });
  device.platform.clock = { getTime: () => Date.now() + 2 * DAY_MS };
  const sendRequest = jest.spyOn(device.platform, 'fetch');
  await updatePhotoCache(device);
  expect(sendRequest).not.toHaveBeenCalled();
});

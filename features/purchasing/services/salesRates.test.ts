import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { MINUTE_MS } from '@/shared/utils/dates';

import { saveSalesRates } from '../repositories/salesRateRepository';
import { startSalesRateRefresh } from './salesRates';

test.each([
  [59, 0],
  [61, 1],
])('figures %i minutes old cause %i requests after a sync', async (ageMinutes, requestCount) => {
  const device = await createOfflineDevice({
    platform: { fetch: () => Promise.reject(new TypeError('Network request failed')) },
  });
  const sendRequest = jest.spyOn(device.api, 'GET');
  saveSalesRates(device.database, { dailyQuantities: {}, fetchedAt: Date.now() - ageMinutes * MINUTE_MS });
  startSalesRateRefresh(device);
  device.events.emit('syncCompleted');
  expect(sendRequest).toHaveBeenCalledTimes(requestCount);
});

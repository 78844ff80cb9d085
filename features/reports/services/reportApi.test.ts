import { closeShift } from '@/features/sales/services/closeShift';
import { openShift } from '@/features/shifts/services/openShift';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { DAY_MS, formatDate } from '@/shared/utils/dates';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';

import { fetchAllShiftDays } from './reportApi';

test('the shifts export includes the days beyond the first page', async () => {
  const device = await createOnlineDevice();
  const now = Date.now();
  for (let daysAgo = 17; daysAgo > 1; daysAgo -= 1) {
    saveSyncState(device.database, { ...findSyncState(device.database)!, clockOffsetMs: -daysAgo * DAY_MS });
    closeShift(device, device.actor, 0);
    openShift(device, device.actor, 0);
  }
  await runSyncCycle(device);
  const period = { startDate: formatDate(now - 30 * DAY_MS), endDate: formatDate(now) };

  expect(await fetchAllShiftDays(device, { period, branchId: undefined })).toHaveLength(17);
});

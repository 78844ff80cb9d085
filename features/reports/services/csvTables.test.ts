import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { createTranslator } from '@/shared/locales/i18n';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { buildCsvFile } from './csvFile';
import { buildProfitTable } from './csvTables';
import { fetchProfitReport } from './reportApi';

test('a sale of 1.238 kg is exported as 1.238 and 10.52, in ASCII digits in Arabic too', async () => {
  const device = await createOnlineDevice();
  sellProduct(device, addProduct(device, { nameEn: '=1+1' }), 1238);
  await runSyncCycle(device);

  const report = await fetchProfitReport(device, { period: 'week', branchId: undefined });
  const { bytes } = buildCsvFile(buildProfitTable(createTranslator('ar').t, report));

  expect(new TextDecoder().decode(bytes).split('\r\n')[1]).toBe(
    `طماطم,"'=1+1",كجم,1.238,10.52,9.15,0.00,0.00,0.00,9.15,100.0,نعم`
  );
});

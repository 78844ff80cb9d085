import { getTableColumns } from 'drizzle-orm';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct } from '@/tests/helpers/selling';

import { decodeRows } from './decodeRows';
import { products } from './schema/catalog';

test("JSON, boolean and null values equal those of Drizzle's conversion", async () => {
  const device = await createOfflineDevice();
  addProduct(device, { aliases: ['بندورة'], barcode: null });
  const query = device.database.select().from(products);
  expect(decodeRows(getTableColumns(products), query.values())).toEqual([query.get()]);
});

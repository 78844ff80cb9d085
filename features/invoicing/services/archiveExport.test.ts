import { strFromU8, unzipSync } from 'fflate';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { runTransaction } from '@/shared/database/database';
import { applyDocumentState } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { insertDocument } from '../repositories/documentRepository';
import { buildArchive, DEVICE_DOCUMENTS_PER_PART, summarizeArchive } from './archiveExport';

const SELECTION = { source: 'device', startDate: '2026-04-01', endDate: '2026-04-01' } as const;
const FILE_NAME = '399999999900003_20260401T013000_TEST-000001.xml';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function issueInvoiceAt(saudiTime: string) {
  device.platform.clock.getTime = () => Date.parse(`${saudiTime}+03:00`);
  return sellProduct(device, addProduct(device)).document;
}

async function exportFiles(partNumber = 1) {
  const files = unzipSync(await buildArchive(device, { ...SELECTION, partNumber }));
  return Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]);
}

test("an offline device exports the exact XML of the period under ZATCA's file name", async () => {
  const { xml } = issueInvoiceAt('2026-04-01T01:30:00');
  issueInvoiceAt('2026-03-31T23:59:59');
  issueInvoiceAt('2026-04-02T00:00:00');
  expect(await exportFiles()).toEqual([[FILE_NAME, xml]]);
});

test('a rejected document is exported to a directory of its own', async () => {
  const rejected = issueInvoiceAt('2026-04-01T01:30:00');
  applyDocumentState(device, rejected, { state: 'rejected' });
  expect(await exportFiles()).toEqual([[`rejected/${rejected.id}/${FILE_NAME}`, rejected.xml]]);
});

test('documents beyond the size of one part go into the next', async () => {
  const { signingIndex, ...first } = issueInvoiceAt('2026-04-01T01:30:00');
  runTransaction(device.database, () => {
    for (let index = 1; index <= DEVICE_DOCUMENTS_PER_PART; index++) {
      insertDocument(device.database, {
        ...first,
        id: String(index),
        invoiceNumber: String(index),
        xml: `<a${index}/>`,
      });
    }
  });
  expect(await summarizeArchive(device, SELECTION)).toMatchObject({ part_count: 2 });
  expect((await exportFiles(2)).map(([, xml]) => xml)).toEqual([`<a${DEVICE_DOCUMENTS_PER_PART}/>`]);
});

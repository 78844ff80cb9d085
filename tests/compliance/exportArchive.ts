/** Runs a rejection, its replacement and credit notes through the app and a temporary server, and unpacks both exports. */
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { resolveArgumentPath, runScript } from '@/dev/scripts/commandLine';
import { startTemporaryServer } from '@/dev/scripts/temporaryServer';
import { buildArchive } from '@/features/invoicing/services/archiveExport';
import { renewCertificate } from '@/features/onboarding/services/onboardDevice';
import { replaceDocument } from '@/features/onboarding/services/replaceDocument';
import { formatDate } from '@/shared/utils/dates';

import { createOnlineDevice, type OnlineDevice } from '../helpers/onlineDevice';
import { correctBranchAddress, makeRejectedSale, waitForDecision } from '../helpers/reporting';
import { addProduct, returnItems, sellProduct, voidSale } from '../helpers/selling';

const EXPECTED_DOCUMENT_COUNT = 6;

async function assertReported(device: OnlineDevice, saleIds: string[]): Promise<void> {
  for (const saleId of saleIds) assert.equal((await waitForDecision(device, saleId)).zatcaState, 'reported');
}

async function issueDocuments(device: OnlineDevice): Promise<void> {
  const product = addProduct(device, { nameEn: 'Tomatoes <Grade "A"> & co' });
  const rejected = await makeRejectedSale(device);
  const { sale } = sellProduct(device, product);
  const notes = [voidSale(device, rejected.saleId), returnItems(device, sale.id, [350])];
  await correctBranchAddress(device);
  replaceDocument(device, device.actor, rejected.saleId);
  await assertReported(device, [rejected.saleId, sale.id, ...notes.map(note => note.sale.id)]);
  await renewCertificate(device, '123456');
  await assertReported(device, [sellProduct(device, product).sale.id]);
}

async function exportDocuments(outputDirectory: string): Promise<void> {
  const startDate = formatDate(Date.now());
  const device = await createOnlineDevice();
  await issueDocuments(device);
  const part = { startDate, endDate: formatDate(Date.now()), partNumber: 1 };
  const files = unzipSync(await buildArchive(device, { ...part, source: 'store' }));
  assert.deepEqual(unzipSync(await buildArchive(device, { ...part, source: 'device' })), files);
  assert.equal(Object.keys(files).length, EXPECTED_DOCUMENT_COUNT);
  assert.equal(Object.keys(files).filter(name => name.startsWith('rejected/')).length, 1);
  for (const [name, bytes] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, bytes);
  }
}

runScript(async () => {
  const [outputDirectory] = process.argv.slice(2).map(resolveArgumentPath);
  if (!outputDirectory) throw new Error('Usage: tsx tests/compliance/exportArchive.ts OUTPUT_DIRECTORY');
  const server = await startTemporaryServer();
  process.env.TEST_SERVER_URL = server.url;
  await exportDocuments(outputDirectory).finally(server.stop);
});

/** Restores a real dump that lacks a device, its store, its certificate or a member. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { signIn } from '@/features/auth/services/signIn';
import { getLatestDocument } from '@/features/invoicing/repositories/documentRepository';
import { renewCertificate } from '@/features/onboarding/services/onboardDevice';
import { replaceDocument } from '@/features/onboarding/services/replaceDocument';
import { closeShift } from '@/features/sales/services/closeShift';
import { openShift } from '@/features/shifts/services/openShift';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import {
  addOnlineBranch,
  addOnlineMember,
  createOnlineDevice,
  type OnlineDevice,
  verifyContact,
} from '@/tests/helpers/onlineDevice';
import { waitForDecision } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { waitUntil } from '@/tests/helpers/waitUntil';

import { SimulationServer } from './SimulationServer';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'ghalla-restore-'));
const dumpPath = path.join(temporaryDirectory, 'backup.dump');
let server: SimulationServer;
let device: OnlineDevice;

beforeAll(async () => {
  server = new SimulationServer();
  process.env.TEST_SERVER_URL = await server.url;
});

beforeEach(async () => {
  device = await createOnlineDevice();
  await server.writeDump(dumpPath);
});

afterAll(async () => {
  await server.stopProcesses();
  rmSync(temporaryDirectory, { recursive: true });
});

function makeSale(seller: OnlineDevice): string {
  return sellProduct(seller, addProduct(seller)).sale.id;
}

/** The backup lacks the login too, so the first cycle signs the user out. */
async function signInAndSync(seller: OnlineDevice): Promise<void> {
  await runSyncCycle(seller);
  await signIn(seller, await verifyContact(seller, seller.contact));
  await runSyncCycle(seller);
}

async function fetchDocumentStates(saleId: string): Promise<unknown[]> {
  const statement = 'SELECT state FROM documents JOIN submissions ON document_id = id WHERE sale_id = %(id)s';
  return (await server.selectRows(statement, { id: saleId })).flat();
}

async function expectFullReplay(seller: OnlineDevice, saleId: string): Promise<void> {
  expect(await server.selectRows('SELECT total FROM sales WHERE id = %(id)s', { id: saleId })).toEqual([['10.63']]);
  expect(countUnsyncedRecords(seller.database)).toBe(0);
}

test.each<[string, () => Promise<OnlineDevice>]>([
  ['a device', () => createOnlineDevice({ contact: device.contact })],
  ['a branch', async () => createOnlineDevice({ contact: device.contact, branchId: await addOnlineBranch(device) })],
  ['a store', () => createOnlineDevice()],
])('the server regains a sale of %s that is newer than the backup', async (_subject, createSeller) => {
  const seller = await createSeller();
  const saleId = makeSale(seller);
  await runSyncCycle(seller);
  await server.restoreDump(dumpPath);
  await signInAndSync(seller);
  await expectFullReplay(seller, saleId);
});

test('the server accepts a sale under a certificate that is newer than the backup', async () => {
  await renewCertificate(device, '123456');
  const saleId = makeSale(device);
  await server.restoreDump(dumpPath);
  await runSyncCycle(device);
  await expectFullReplay(device, saleId);
});

test('the server accepts the shift of a cashier who is newer than the backup', async () => {
  const product = addProduct(device);
  const cashier = await addOnlineMember(device, 'cashier');
  closeShift(device, device.actor, 0);
  openShift(device, cashier, 0);
  const { sale } = sellProduct({ ...device, actor: cashier }, product);
  await server.restoreDump(dumpPath);
  await runSyncCycle(device);
  await expectFullReplay(device, sale.id);
});

test('a second restore of the same backup loses no sale either', async () => {
  await renewCertificate(device, '123456');
  const saleId = makeSale(device);
  await server.restoreDump(dumpPath);
  await runSyncCycle(device);
  await server.restoreDump(dumpPath);
  await runSyncCycle(device);
  await expectFullReplay(device, saleId);
});

test('a sale that was reported under a lost certificate stays reported', async () => {
  await renewCertificate(device, '123456');
  const saleId = makeSale(device);
  await waitForDecision(device, saleId);
  await server.restoreDump(dumpPath);
  await runSyncCycle(device);
  await waitUntil(async () => !(await fetchDocumentStates(saleId)).includes('pending'));
  expect(await fetchDocumentStates(saleId)).toEqual(['reported']);
});

test('a pending sale under a lost certificate is reported after a renewal and a resubmission', async () => {
  await renewCertificate(device, '123456');
  const saleId = makeSale(device);
  await server.restoreDump(dumpPath);
  await waitUntil(async () => {
    await runSyncCycle(device);
    return getLatestDocument(device.database, saleId).fault === 'invalid_credentials';
  });
  await renewCertificate(device, '654321');
  await waitForDecision(device, saleId);
  replaceDocument(device, device.actor, saleId);
  expect((await waitForDecision(device, saleId)).zatcaState).toBe('reported');
});

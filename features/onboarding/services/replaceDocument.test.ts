import { upsertProducts } from '@/features/catalog/repositories/productRepository';
import { getStockLevel } from '@/features/inventory/repositories/stockRepository';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { getLatestDocument } from '@/features/invoicing/repositories/documentRepository';
import { deletePrivateKey } from '@/features/invoicing/services/signingKey';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { DAY_MS, HOUR_MS } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import {
  correctBranchAddress,
  listElementTexts,
  makeRejectedSale,
  setClockError,
  waitForDecision,
} from '@/tests/helpers/reporting';
import { addProduct, sellProduct, voidSale } from '@/tests/helpers/selling';
import { dropNextResponse } from '@/tests/helpers/server';

import { onboardDevice } from './onboardDevice';
import { replaceDocument } from './replaceDocument';
import { requestAllResubmissions, requestResubmission } from './taxStatus';

let device: OnlineDevice;

beforeEach(async () => {
  device = await createOnlineDevice();
});

function resubmitSale(saleId: string) {
  replaceDocument(device, device.actor, saleId);
  return waitForDecision(device, saleId);
}

test('a replacement keeps the number and issue time, and continues the chain after later sales', async () => {
  const rejected = await makeRejectedSale(device);
  const later = sellProduct(device, addProduct(device)).document;
  await correctBranchAddress(device);
  setClockError(device, HOUR_MS);

  const { xml, icv, zatcaState } = await resubmitSale(rejected.saleId);

  expect([zatcaState, icv]).toEqual(['reported', 3]);
  expect(listElementTexts(xml, 'cbc:EmbeddedDocumentBinaryObject')[0]).toBe(later.invoiceHash);
  for (const name of ['cbc:ID', 'cbc:IssueDate', 'cbc:IssueTime', 'cbc:PayableAmount']) {
    expect(listElementTexts(xml, name)).toEqual(listElementTexts(rejected.xml, name));
  }
});

test('a replacement takes the current item name, and neither the current price nor more stock', async () => {
  const product = addProduct(device, { price: 5_13 });
  const { saleId } = await makeRejectedSale(device, product);
  upsertProducts(device.database, [{ ...product, nameEn: 'Vine tomatoes', price: 9_00 }]);

  const { xml } = await resubmitSale(saleId);

  expect(listElementTexts(xml, 'cbc:Name')).toEqual(['طماطم | Vine tomatoes']);
  expect(listElementTexts(xml, 'cbc:PayableAmount')).toEqual(['5.13']);
  expect(getStockLevel(device.database, product.id).quantity).toBe(-1000);
});

test('a double tap signs one replacement', async () => {
  const { saleId } = await makeRejectedSale(device);
  replaceDocument(device, device.actor, saleId);
  replaceDocument(device, device.actor, saleId);
  expect(getChain(device.database).lastIcv).toBe(2);
});

test("another device's correction and request are answered at the next sync", async () => {
  const rejected = await makeRejectedSale(device);
  const otherDevice = await createOnlineDevice({ contact: device.contact });
  await correctBranchAddress(otherDevice);
  await requestResubmission(otherDevice, rejected.id);
  expect(await waitForDecision(device, rejected.saleId)).toMatchObject({ zatcaState: 'reported', icv: 2 });
});

test('a request is answered once despite a lost response, a second rejection and a repeated pull', async () => {
  const rejected = await makeRejectedSale(device);
  const earlierSyncState = findSyncState(device.database)!;
  await requestResubmission(device, rejected.id);
  dropNextResponse(device.platform, '/sync/push');
  await expect(runSyncCycle(device)).rejects.toThrow('unreachable');
  await waitForDecision(device, rejected.saleId);
  saveSyncState(device.database, earlierSyncState);
  expect(await waitForDecision(device, rejected.saleId)).toMatchObject({ zatcaState: 'rejected', icv: 2 });
});

test('a request that crosses a resubmission on the device itself adds no document', async () => {
  const rejected = await makeRejectedSale(device);
  await requestResubmission(device, rejected.id);
  expect(await resubmitSale(rejected.saleId)).toMatchObject({ icv: 2 });
});

test('one sync cycle answers more requests than one pull signs', async () => {
  const product = addProduct(device, { price: 5_13 });
  for (let index = 0; index < 11; index++) sellProduct(device, product, 1000);
  await makeRejectedSale(device, product);
  await requestAllResubmissions(device);
  await runSyncCycle(device);
  expect(getChain(device.database).lastIcv).toBe(24);
});

test('a request waits for unsynced product edits', async () => {
  addProduct(device);
  await expect(requestAllResubmissions(device)).rejects.toThrow('1 product edits are unsynced');
});

test('a request to a device that lost its key is answered after it is connected again', async () => {
  const rejected = await makeRejectedSale(device);
  await correctBranchAddress(device);
  await requestResubmission(device, rejected.id);
  await deletePrivateKey(device.platform, getChain(device.database).keyId);
  const restartedDevice = { ...device };
  await runSyncCycle(restartedDevice);
  expect(getLatestDocument(device.database, rejected.saleId).id).toBe(rejected.id);

  await onboardDevice(restartedDevice, '123456');

  expect(await waitForDecision(restartedDevice, rejected.saleId)).toMatchObject({ zatcaState: 'reported', icv: 1 });
});

test('a future-dated invoice and its credit note are reported through replacements, with the clock still wrong', async () => {
  setClockError(device, 400 * DAY_MS);
  const { sale } = sellProduct(device, addProduct(device));
  const note = voidSale(device, sale.id).sale;
  for (const { id } of [sale, note]) {
    expect((await waitForDecision(device, id)).messages).toMatchObject([{ code: 'BR-KSA-04' }]);
    expect(await resubmitSale(id)).toMatchObject({ zatcaState: 'reported' });
  }
  expect(listElementTexts(getLatestDocument(device.database, note.id).xml, 'cbc:ID')).toContain(sale.invoiceNumber);
});

import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { NetworkError } from '@/shared/api/errors';
import type { Thousandths } from '@/shared/utils/quantity';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { retireOnServer } from '@/tests/helpers/retirement';
import { addProduct, buildReturnRequest, returnItems, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

import { getSale } from '../repositories/saleRepository';
import type { Receipt } from './receipt';
import { parseReceiptReference } from './receiptReference';
import { refreshIssuers } from './refreshIssuers';
import { fetchOrphanedSale, refundOrphanedSale } from './retiredDevices';
import { searchSales } from './searchSales';

let device: OnlineDevice;
/** 0.700 kg for 5.95, of which the retired device refunded 0.350 kg. */
let receipt: Receipt;

beforeEach(async () => {
  const issuer = await createOnlineDevice();
  receipt = sellProduct(issuer, addProduct(issuer), 700);
  returnItems(issuer, receipt.sale.id, [350]);
  await runSyncCycle(issuer);
  device = await createOnlineDevice({ contact: issuer.contact });
  await retireOnServer(issuer);
});

async function refundQuantity(refundingDevice: OnlineDevice, quantity: Thousandths) {
  const request = buildReturnRequest(receipt.sale.id, [quantity]);
  await refundOrphanedSale(refundingDevice, refundingDevice.actor, request);
  return getSale(refundingDevice.database, request.creditNoteId);
}

test("another device's QR code and invoice number identify that device offline", async () => {
  await refreshIssuers(device);
  for (const text of [receipt.document.qrPayload, receipt.sale.invoiceNumber]) {
    expect(searchSales(device.database, device.actor.actorId, text, 1).issuer).toMatchObject({
      label: 'Till 1',
      isRetired: true,
    });
  }
});

test('a QR code fetches the sale with what its own device refunded', async () => {
  const sale = await fetchOrphanedSale(device, parseReceiptReference(receipt.document.qrPayload, '')!);
  expect(sale.lines).toMatchObject([{ quantity: 700, returnedQuantity: 350 }]);
});

test('the rest of the sale refunds the rest of what was paid', async () => {
  expect(await refundQuantity(device, 350)).toMatchObject({
    total: 2_97,
    originalInvoiceNumber: receipt.sale.invoiceNumber,
  });
});

test('synced and unsynced credit notes each count once', async () => {
  await refundQuantity(device, 200);
  await runSyncCycle(device);
  await refundQuantity(device, 100);
  await expect(refundQuantity(device, 51)).rejects.toThrow('from 0 to 50');
});

test('a third device cannot repeat a refund that has not synced', async () => {
  await refundQuantity(device, 350);
  const thirdDevice = await createOnlineDevice({ contact: device.contact });
  await expect(refundQuantity(thirdDevice, 350)).rejects.toThrow('assigned to another device');
});

test('the refund needs a connection', async () => {
  setOnline(device.platform, false);
  await expect(refundQuantity(device, 350)).rejects.toThrow(NetworkError);
});

import { screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { RecordType } from '@/shared/api/types';
import { listPendingPayloads } from '@/shared/database/outbox';
import { outbox } from '@/shared/database/schema/sync';
import { openMoreEntry } from '@/tests/helpers/accountScreens';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { runSyncCycle } from '../services/syncCycle';

type CorruptRecord = (payload: object) => Partial<typeof outbox.$inferInsert>;

const setUnknownType: CorruptRecord = () => ({ type: 'gift_card' as RecordType });

/** Returns the invoice number of the sale. */
function queueCorruptSale(device: OnlineDevice, corruptRecord: CorruptRecord): string {
  const { sale } = sellProduct(device, addProduct(device));
  const change = corruptRecord(listPendingPayloads(device.database, 'sale')[0]!);
  device.database.update(outbox).set(change).where(eq(outbox.sequenceNumber, sale.sequenceNumber)).run();
  return sale.invoiceNumber;
}

async function openFlaggedRecords(productNames: string[]): Promise<void> {
  const device = await createOnlineDevice();
  productNames.forEach(nameAr => sellProduct(device, addProduct(device, { nameAr })));
  await runSyncCycle(device);
  await openMoreEntry(device, 'Sync status');
  await pressControl(`Needs review, ${productNames.length}`);
}

test('an offline device shows its unsynced sales', async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  await openMoreEntry(device, 'Sync status');
  expect(await screen.findByLabelText('Connection: No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unsynced sales: 1')).toBeOnTheScreen();
});

test('a synced device shows the time of its last sync', async () => {
  await openMoreEntry(await createOnlineDevice(), 'Sync status');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Last sync: .*\d\d:\d\d/)).toBeOnTheScreen();
});

test('Sync now requests a cycle', async () => {
  const device = await createOfflineDevice();
  const listener = jest.fn();
  await openMoreEntry(device, 'Sync status');
  await screen.findByText('Saved on this device');
  device.events.on('syncRequested', listener);
  await pressControl('Sync now');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a cashier is not offered the review lists', async () => {
  await openMoreEntry(await createOfflineDevice({ role: 'cashier' }), 'Sync status');
  await screen.findByLabelText('Sync now');
  expect(screen.queryByText('Needs review')).toBeNull();
});

test.each<[string, CorruptRecord, RegExp]>([
  ['a NUL', payload => ({ payload: { ...payload, shift_id: '\0' } }), /value that the server cannot save/],
  ['an overflow', payload => ({ payload: { ...payload, discount: '9'.repeat(15) } }), /server cannot save/],
  ['an unknown type', setUnknownType, /does not know this kind/],
  [
    'an XML entity',
    payload => ({ documentId: null, payload: { ...payload, xml: '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>' } }),
    /e-invoice is damaged/,
  ],
])('a record with %s fails alone and is shown to a manager', async (_defect, corruptRecord, expectedReason) => {
  const device = await createOnlineDevice();
  const invoiceNumber = queueCorruptSale(device, corruptRecord);
  sellProduct(device, addProduct(device));
  await openMoreEntry(device, 'Sync status');
  await screen.findByText('Some entries were not accepted');
  await pressControl('Failed on this device, 1');
  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByText(invoiceNumber)).toBeOnTheScreen();
});

test('Send again syncs a record whose failure was transient', async () => {
  const device = await createOnlineDevice();
  queueCorruptSale(device, () => ({ status: 'failed', errorCode: 'server_error', answeredAt: Date.now() }));
  await openMoreEntry(device, 'Sync status');
  await pressControl('Failed on this device, 1');
  await pressControl('Send again');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a manager sees the failed record of another device', async () => {
  const device = await createOnlineDevice();
  const invoiceNumber = queueCorruptSale(device, setUnknownType);
  await runSyncCycle(device);
  await openMoreEntry(await createOnlineDevice({ contact: device.contact }), 'Sync status');
  await pressControl('Failed on other devices, 1');
  expect(await screen.findByText(invoiceNumber)).toBeOnTheScreen();
});

test('a flag leaves the list once it is marked as reviewed', async () => {
  await openFlaggedRecords(['خيار']);
  await screen.findByText('Negative stock');
  await pressControl('Mark reviewed');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('all listed flags are marked as reviewed after one confirmation', async () => {
  await openFlaggedRecords(['خيار', 'جزر']);
  await pressControl('Mark all shown as reviewed, 2');
  await pressControl('Confirm');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('the flags need a connection', async () => {
  await openMoreEntry(await createOfflineDevice(), 'Sync status');
  await pressControl('Needs review');
  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { findLatestDocument, markDecisionsForUpload } from '@/features/invoicing/repositories/documentRepository';
import { findSale } from '@/features/sales/repositories/saleRepository';
import { closeShift } from '@/features/sales/services/closeShift';
import type { Receipt } from '@/features/sales/services/receipt';
import { openShift } from '@/features/shifts/services/openShift';
import type { OutboxStatus } from '@/shared/database/outbox';
import { shifts } from '@/shared/database/schema/shifts';
import { outbox } from '@/shared/database/schema/sync';
import { DAY_MS } from '@/shared/utils/dates';
import { applyDocumentState } from '@/tests/helpers/reporting';
import { addProduct, returnItems, sellProduct } from '@/tests/helpers/selling';

import { pruneHistory } from './pruneHistory';

let device: ActiveDevice;
let receipt: Receipt;

function setRecordStatuses(status: OutboxStatus): void {
  device.database.update(outbox).set({ status, answeredAt: Date.now() }).run();
}

function closeShiftAndSync(state: 'pending' | 'reported' | 'rejected'): void {
  closeShift(device, device.actor, 0);
  setRecordStatuses('acknowledged');
  applyDocumentState(device, receipt.document, { state });
}

function pruneAfterDays(dayCount: number): void {
  pruneHistory(device.database, Date.now() + dayCount * DAY_MS);
}

function hasRecords(): boolean {
  return device.database.select().from(outbox).get() !== undefined;
}

beforeEach(async () => {
  device = await createOfflineDevice();
  receipt = sellProduct(device, addProduct(device));
});

test.each([
  [29, true],
  [31, false],
])('after %i days, acknowledged records remain: %s', (dayCount, expected) => {
  setRecordStatuses('acknowledged');
  pruneAfterDays(dayCount);
  expect(hasRecords()).toBe(expected);
});

test('a reported sale is kept for 90 days', () => {
  closeShiftAndSync('reported');
  pruneAfterDays(89);
  expect(findSale(device.database, receipt.sale.id)).toBeDefined();
});

test('an older reported sale is deleted with its document and its shift', () => {
  closeShiftAndSync('reported');
  pruneAfterDays(91);
  expect(findSale(device.database, receipt.sale.id)).toBeUndefined();
  expect(findLatestDocument(device.database, receipt.sale.id)).toBeUndefined();
  expect(device.database.select().from(shifts).all()).toEqual([]);
});

test('numbering continues after every sale is deleted', () => {
  closeShiftAndSync('reported');
  pruneAfterDays(91);
  openShift(device, device.actor, 0);
  expect(sellProduct(device, addProduct(device)).document).toMatchObject({ icv: 2, invoiceNumber: 'TEST-000002' });
});

test.each(['pending', 'failed'] as const)('a sale whose record is %s is kept', status => {
  closeShiftAndSync('reported');
  setRecordStatuses(status);
  pruneAfterDays(1000);
  expect(findSale(device.database, receipt.sale.id)).toBeDefined();
});

test.each(['pending', 'rejected'] as const)('a %s document is kept', state => {
  closeShiftAndSync(state);
  pruneAfterDays(1000);
  expect(findLatestDocument(device.database, receipt.sale.id)).toBeDefined();
});

test('a decision that a restored server lacks is kept', () => {
  closeShiftAndSync('reported');
  markDecisionsForUpload(device.database);
  pruneAfterDays(1000);
  expect(findLatestDocument(device.database, receipt.sale.id)).toBeDefined();
});

test('a sale of the open shift is kept', () => {
  setRecordStatuses('acknowledged');
  applyDocumentState(device, receipt.document, { state: 'reported' });
  pruneAfterDays(1000);
  expect(findSale(device.database, receipt.sale.id)).toBeDefined();
});

test('a credit note is kept for as long as its invoice', () => {
  const creditNote = returnItems(device, receipt.sale.id, [500]);
  applyDocumentState(device, creditNote.document, { state: 'reported' });
  closeShiftAndSync('rejected');
  pruneAfterDays(1000);
  expect(findSale(device.database, creditNote.sale.id)).toBeDefined();
});

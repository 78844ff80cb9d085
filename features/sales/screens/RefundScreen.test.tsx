import { screen } from '@testing-library/react-native';

import { addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { listPendingPayloads, listPendingRecords } from '@/shared/database/outbox';
import { approveWithPin } from '@/tests/helpers/pins';
import { showFirstReceipt } from '@/tests/helpers/salesScreens';
import { fillField, pressControl, pressKeys } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

test('a partial return records its quantity, reason, waste and method', async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  await showFirstReceipt(device);
  await pressControl('Return items');
  await pressControl('Tomatoes, Up to 1.250 kg');
  await pressKeys('.5');
  await pressControl('Done');
  await pressControl('Other');
  await fillField('Write the reason', 'Too ripe');
  await pressControl('Waste: spoiled');
  await pressControl('Card');
  await pressControl('Refund, SAR 4.25');

  expect(await screen.findByLabelText('Refund: 4.25')).toBeOnTheScreen();
  expect(listPendingPayloads(device.database, 'credit_note')).toMatchObject([
    { reason: 'Too ripe', waste_reason: 'spoiled', lines: [{ quantity: '0.500' }], payments: [{ method: 'card' }] },
  ]);
});

test('a quantity above what was sold cannot be chosen', async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  await showFirstReceipt(device);
  await pressControl('Return items');
  await pressControl('Tomatoes, Up to 1.250 kg');
  await pressKeys('2');
  expect(screen.getByLabelText('Done')).toBeDisabled();
});

test("a cashier's void waits for a manager's PIN and records the approver", async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  const manager = await addOfflineMember(device, 'manager');
  sellProduct(device, addProduct(device));
  await showFirstReceipt(device);
  await pressControl('Void sale');
  await pressControl('Refund, SAR 10.63');
  await approveWithPin();

  await screen.findByText('Refund complete');
  expect(listPendingRecords(device.database, 10).at(-1)).toMatchObject({
    type: 'credit_note',
    approved_by: manager.actorId,
  });
});

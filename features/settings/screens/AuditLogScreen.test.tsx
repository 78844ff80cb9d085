import { screen, waitFor } from '@testing-library/react-native';

import { updateStoreSettings } from '@/features/stores/services/storeSettings';
import { openMoreEntry } from '@/tests/helpers/accountScreens';
import { addOnlineMember, createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl } from '@/tests/helpers/screens';

const PAGE_SIZE = 50;
let device: OnlineDevice;

beforeEach(async () => {
  device = await createOnlineDevice();
});

test('a change is shown with its old and new value', async () => {
  await updateStoreSettings(device, { cashier_discount_limit_percent: 25 });
  await openMoreEntry(device, 'Audit log');
  expect(await screen.findByText(/^Cashier discount limit.*From .10. to .25.$/)).toBeOnTheScreen();
});

test('the staff filter hides the entries of other members', async () => {
  await addOnlineMember(device, 'cashier', { name: 'Yousef' });
  await openMoreEntry(device, 'Audit log');
  await pressControl('Staff member: All staff');
  await pressControl('Yousef');
  await screen.findByText(/^By .Yousef/);
  expect(screen.queryByText(/^By .Abdullah/)).toBeNull();
});

test('a filter without matches shows the empty state', async () => {
  await openMoreEntry(device, 'Audit log');
  await pressControl('Event: All events');
  await pressControl('Sale voided');
  expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
});

test('older entries are offered until the last page has loaded', async () => {
  for (let index = 0; index < PAGE_SIZE; index++) await updateStoreSettings(device, { receipt_footer: String(index) });
  await openMoreEntry(device, 'Audit log');
  await pressControl('Show older');
  await waitFor(() => expect(screen.queryByLabelText('Show older')).not.toBeOnTheScreen());
});

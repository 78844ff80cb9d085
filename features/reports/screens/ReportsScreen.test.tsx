import { act, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { saveMember } from '@/features/auth/repositories/memberRepository';
import { getBranch, saveBranch } from '@/features/stores/repositories/storeRepository';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import type { Schemas } from '@/shared/api/types';
import type { DatePickerProps } from '@/shared/platform/PlatformServices';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { openReportsTab } from '@/tests/helpers/reports';
import { fillField, pressControl } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

function TextDatePicker({ label, date, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={date} onChangeText={onChange} />;
}

async function createDeviceWithSale(): Promise<OnlineDevice> {
  const device = await createOnlineDevice();
  device.platform.views.DatePicker = TextDatePicker;
  sellProduct(device, addProduct(device));
  await runSyncCycle(device);
  return device;
}

async function enterDates(startDate: string, endDate: string): Promise<void> {
  await pressControl('Dates…');
  await fillField('From', startDate);
  await fillField('To', endDate);
}

test('the empty state gives way to the first sale while the tab is open', async () => {
  const device = await createOnlineDevice();
  const product = addProduct(device);
  await openReportsTab(device);
  await screen.findByText('No sales yet');

  await act(() => sellProduct(device, product));

  expect(await screen.findByLabelText('Sales: 10.63')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash: 10.63')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tomatoes, 1.250 kg, 10.63')).toBeOnTheScreen();
});

test('a picked date range replaces today', async () => {
  await openReportsTab(await createDeviceWithSale());
  await screen.findByLabelText('Sales: 10.63');
  await enterDates('2026-03-01', '2026-03-31');
  await pressControl('Show report');

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  expect(screen.getByText('1 March 2026 – 31 March 2026')).toBeOnTheScreen();
});

test.each([
  ['2026-03-02', /first day is after the last day/],
  ['2025-02-28', /one year at most/],
])('a range from %s to 2026-03-01 is refused with a reason', async (startDate, expectedMessage) => {
  await openReportsTab(await createDeviceWithSale());
  await enterDates(startDate, '2026-03-01');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Show report')).toBeDisabled();
});

test('the branch filter offers a manager only their branches, and requests the chosen one', async () => {
  const device = await createOnlineDevice();
  const { id, name } = getBranch(device.database);
  for (const key of ['Assigned', 'Unassigned']) {
    saveBranch(device.database, { ...SAMPLE_SETUP.branch, id: key, name: key, is_active: true });
  }
  saveMember(device.database, {
    id: device.actor.actorId,
    name: 'Salem',
    role: 'manager',
    branch_ids: [id, 'Assigned'],
    status: 'active',
  });
  const fetchSpy = jest.spyOn(device.platform, 'fetch');
  await openReportsTab(device);

  await pressControl('Branch: All branches');
  await screen.findByText('Assigned');
  expect(screen.queryByText('Unassigned')).toBeNull();
  await pressControl(name);

  await waitFor(() =>
    expect(fetchSpy.mock.calls.map(([request]) => request.url).join()).toMatch(
      new RegExp(`/reports\\?[^,]*branch_id=${id}`)
    )
  );
});

test('the stale-device notice names the device and its last sync', async () => {
  const device = await createOnlineDevice();
  const { fetch } = device.platform;
  const stale_devices: Schemas['StaleDevice'][] = [
    { id: '1', label: 'Till 2', branch_name: 'Narjis', last_synced_at: '2026-03-01T09:00:00Z' },
  ];
  device.platform.fetch = async (request, options) => {
    const response = await fetch(request, options);
    if (!request.url.includes('/reports')) return response;
    return new Response(JSON.stringify({ ...((await response.json()) as object), stale_devices }));
  };
  await openReportsTab(device);

  await pressControl('1 device has not synced recently');

  expect(await screen.findByText(/Till 2/)).toBeOnTheScreen();
  expect(screen.getByText(/2026-03-01 12:00/)).toBeOnTheScreen();
});

test("offline, the last report keeps its time beside this device's newer sales", async () => {
  const device = await createDeviceWithSale();
  await openReportsTab(device);
  await screen.findByLabelText('Sales: 10.63');

  setOnline(device.platform, false);
  await pressControl('Checkout');
  await act(() => sellProduct(device, addProduct(device, { price: 8_00 })));
  await pressControl('Reports');

  expect(await screen.findByText(/Last report: .\d{4}-\d\d-\d\d \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales: 10.63')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 invoices: SAR 20.63')).toBeOnTheScreen();
});

test("offline with no earlier report, the tab shows this device's sales and cannot export", async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  await openReportsTab(device);

  expect(await screen.findByLabelText('1 invoice: SAR 10.63')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export as CSV')).toBeDisabled();
});

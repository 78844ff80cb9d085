import { screen } from '@testing-library/react-native';

import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { openShift } from '@/features/shifts/services/openShift';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { approveWithPin } from '@/tests/helpers/pins';
import { retireOnServer } from '@/tests/helpers/retirement';
import { fillField, pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { closeShift } from '../services/closeShift';

async function showShift(device: ActiveDevice) {
  await renderApp(device);
  await pressControl('More');
  await pressControl(/^Shift/);
}

async function submitCount(countedCash: string) {
  await pressControl('Close shift');
  await pressKeys(countedCash);
  await pressControl('Close and show totals');
  await pressControl('Confirm');
}

test('expected cash is hidden until the count is entered', async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  sellProduct(device, addProduct(device, { price: 40_00 }), 1000);
  await showShift(device);
  expect(screen.queryByText(/40\.00/)).toBeNull();
  await submitCount('135');
  expect(await screen.findByLabelText('Expected cash: 140.00')).toBeOnTheScreen();
});

test('cash paid out needs a reason, and is then listed', async () => {
  await showShift(await createOfflineDevice());
  await pressControl('Paid out');
  await pressKeys('15');
  await pressControl('Save');
  await screen.findByText('Fill in this field');
  await fillField('Reason', 'Bags');
  await pressControl('Save');
  expect(await screen.findByText(/−15\.00/)).toBeOnTheScreen();
});

test('the screen stays awake until the shift is closed', async () => {
  const device = await createOfflineDevice();
  const setKeepAwake = jest.spyOn(device.platform.app, 'setKeepAwake');
  await showShift(device);
  await submitCount('0');
  await screen.findByText('Shift summary');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test("a cashier closes another cashier's shift with a manager's PIN", async () => {
  const device = await createOfflineDevice({ role: 'cashier', hasOpenShift: false });
  await addOfflineMember(device, 'manager');
  openShift(device, await addOfflineMember(device, 'cashier', 'Yousef'), 5_00);
  await showShift(device);
  await submitCount('5');
  await approveWithPin();
  expect(await screen.findByLabelText('The drawer matches: 0.00')).toBeOnTheScreen();
});

test('a cashier sees only their own past shifts', async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  closeShift(device, device.actor, 100_00);
  const otherCashier = await addOfflineMember(device, 'cashier', 'Yousef');
  openShift(device, otherCashier, 0);
  closeShift(device, otherCashier, 0);
  await showShift(device);
  await pressControl('Past shifts');
  expect(await screen.findByLabelText(/^cashier, .*The drawer matches/)).toBeOnTheScreen();
  expect(screen.queryByText('Yousef')).toBeNull();
});

test("a manager closes a retired device's shift", async () => {
  const retired = await createOnlineDevice();
  await retireOnServer(retired);
  await showShift(await createOnlineDevice({ contact: retired.contact }));
  await pressControl('Shifts of retired devices');
  await pressControl(/^Till 1, /);
  await pressKeys('90');
  await pressControl('Close shift');
  expect(await screen.findByLabelText(/^Cash is short: .?−10\.00$/)).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { HOUR_MS } from '@/shared/utils/dates';
import { setClockError } from '@/tests/helpers/reporting';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

const CLOCK_WARNING = "Check this device's date and time";

test('an offline cashier is warned on return to the app once a sale has been pending for 20 hours', async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  const addForegroundListener = jest.spyOn(device.platform.app, 'addForegroundListener');
  sellProduct(device, addProduct(device));
  await renderApp(device);
  expect(screen.queryByText(/over 20 hours/)).toBeNull();

  setClockError(device, 20 * HOUR_MS);
  await act(() => addForegroundListener.mock.calls.forEach(([listener]) => listener()));

  expect(await screen.findByText(/over 20 hours.*Tell the manager/)).toBeOnTheScreen();
});

test('confirming the date dismisses the clock warning', async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  setClockError(device, -HOUR_MS);
  await renderApp(device);
  await pressControl(CLOCK_WARNING);
  await pressControl('The date and time are correct');
  await waitFor(() => expect(screen.queryAllByText(CLOCK_WARNING)).toHaveLength(0));
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { showFirstReceipt } from '@/tests/helpers/salesScreens';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { addToCart } from '../services/cartEditing';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

test('a past receipt is shared as a PDF named after its invoice', async () => {
  const sharePdf = jest.spyOn(device.platform.printing, 'sharePdf');
  sellProduct(device, addProduct(device));
  await showFirstReceipt(device);
  await pressControl('Share');
  await waitFor(() => expect(sharePdf).toHaveBeenCalledWith(expect.anything(), 'TEST-000001.pdf'));
});

test('with automatic printing, a new sale prints once on the chosen paper', async () => {
  const printPage = jest.spyOn(device.platform.printing, 'printPage');
  addToCart(device, addProduct(device), 1000);
  await renderApp(device);
  await pressControl('More');
  await pressControl('Printer');
  await pressControl('58 mm');
  await fireEvent(screen.getByLabelText('Print after each sale'), 'valueChange', true);
  await pressControl('Back');
  await pressControl('Checkout');
  await pressControl('Pay');
  await pressControl('Confirm');
  await waitFor(() => expect(printPage.mock.calls).toMatchObject([[{ widthPoints: 164 }]]));
});

test("a rejected sale shows the authority's message and offers a manager the fix", async () => {
  device = await createOnlineDevice();
  sellProduct(device, addProduct(device, { price: 10_13 }), 1000);
  await showFirstReceipt(device);
  expect(await screen.findByLabelText('Fix and resubmit')).toBeOnTheScreen();
  expect(screen.getByText(/address/i)).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import type { CameraScannerProps } from '@/shared/platform/PlatformServices';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { retireOnServer } from '@/tests/helpers/retirement';
import { showSalesHistory } from '@/tests/helpers/salesScreens';
import { fillField, pressControl } from '@/tests/helpers/screens';
import { addProduct, sellProduct, voidSale } from '@/tests/helpers/selling';

async function scanReceipt(device: ActiveDevice, qrPayload: string) {
  const scanner = jest.fn((_props: CameraScannerProps) => null);
  device.platform.views.CameraScanner = scanner;
  await showSalesHistory(device);
  await pressControl('Scan a receipt');
  await waitFor(() => expect(scanner).toHaveBeenCalled());
  await act(() => scanner.mock.lastCall![0].onScan(qrPayload));
}

test('scanning a receipt opens it', async () => {
  const device = await createOfflineDevice();
  await scanReceipt(device, sellProduct(device, addProduct(device)).document.qrPayload);
  expect(await screen.findByLabelText(/Invoice no\.: TEST-000001$/)).toBeOnTheScreen();
});

test("scanning another device's receipt names that device", async () => {
  const issuer = await createOnlineDevice();
  const { document } = sellProduct(issuer, addProduct(issuer));
  await scanReceipt(await createOnlineDevice({ contact: issuer.contact }), document.qrPayload);
  expect(await screen.findByText('This receipt is from Till 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Refund on this device')).toBeNull();
});

test("a manager refunds a retired device's sale", async () => {
  const issuer = await createOnlineDevice();
  const { sale } = sellProduct(issuer, addProduct(issuer));
  await runSyncCycle(issuer);
  await retireOnServer(issuer);
  await showSalesHistory(await createOnlineDevice({ contact: issuer.contact }));
  await fillField('Invoice number', sale.invoiceNumber);
  await pressControl('Refund on this device');
  await pressControl('Return everything');
  await pressControl('Refund, SAR 10.63');
  expect(await screen.findByLabelText('Refund: 10.63')).toBeOnTheScreen();
});

test('the offline banner counts credit notes with sales', async () => {
  const device = await createOfflineDevice();
  voidSale(device, sellProduct(device, addProduct(device)).sale.id);
  await showSalesHistory(device);
  expect(await screen.findByText('No connection · 2 sales waiting to sync')).toBeOnTheScreen();
});

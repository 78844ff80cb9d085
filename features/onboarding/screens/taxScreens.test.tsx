import { screen, waitFor } from '@testing-library/react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { deletePrivateKey } from '@/features/invoicing/services/signingKey';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { signingChains } from '@/shared/database/schema/invoicing';
import { stores } from '@/shared/database/schema/stores';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { makeRejectedSale } from '@/tests/helpers/reporting';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

async function openTaxStatus(context: ServiceContext) {
  await renderApp(context);
  await pressControl(/^More/);
  await pressControl(/^Tax status/);
}

test.each([
  ['owner', 'Add registration number'],
  ['manager', 'The owner must add the commercial registration number first.'],
] as const)('onboarding without a CR number shows the %s "%s"', async (role, expected) => {
  const device = await createOfflineDevice({ role });
  device.database.delete(signingChains).run();
  device.database.update(stores).set({ crNumber: null }).run();
  await renderApp(device);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a device that lost its signing key is connected again', async () => {
  const device = await createOnlineDevice();
  await deletePrivateKey(device.platform, getChain(device.database).keyId);
  await renderApp(device);
  await screen.findByText(/has lost its signing key/);
  await fillField('Portal OTP', '123456');
  await pressControl('Connect device');
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('the certificate is renewed from the tax status', async () => {
  await openTaxStatus(await createOnlineDevice());
  await pressControl(/^Renew certificate/);
  await fillField('Portal OTP', '123456');
  await pressControl('Renew now');
  expect(await screen.findByText('Certificate renewed')).toBeOnTheScreen();
});

test("offline, the tax status counts and exports the device's own documents", async () => {
  const shareFile = jest.fn().mockResolvedValue(undefined);
  const device = await createOfflineDevice({ role: 'manager', platform: { sharing: { shareFile } } });
  sellProduct(device, addProduct(device));
  await openTaxStatus(device);
  await screen.findByLabelText('Pending: 1');
  await pressControl(/^Export invoices/);
  await screen.findByLabelText('Documents: 1');
  await pressControl('Export ZIP');
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'application/zip' })));
});

test("resubmitting another device's invoice says that it waits for that device", async () => {
  const issuingDevice = await createOnlineDevice();
  await makeRejectedSale(issuingDevice);
  await openTaxStatus(await createOnlineDevice({ contact: issuingDevice.contact }));
  await pressControl('Rejected: 1');
  await pressControl(/5\.13.*seller address/);
  await pressControl('Resubmit');
  expect(await screen.findByText(/Till 1.* signs it at its next sync/)).toBeOnTheScreen();
});

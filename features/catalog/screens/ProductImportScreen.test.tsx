import { screen, waitFor } from '@testing-library/react-native';

import { en } from '@/shared/locales/en';
import { encodeUtf8 } from '@/shared/utils/text';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { pressControl, renderApp } from '@/tests/helpers/screens';

let device: OnlineDevice;

async function chooseFile(text: string) {
  device.platform.pickers.pickDocument = () =>
    Promise.resolve({ name: 'items.csv', mimeType: 'text/csv', bytes: encodeUtf8(text) });
  await pressControl('Choose a file');
}

beforeEach(async () => {
  device = await createOnlineDevice();
  await renderApp(device);
  await pressControl('Products');
  await pressControl(en.catalog.importFile);
});

test('an imported product appears in the list', async () => {
  await chooseFile('Name,Price\nطماطم | Tomatoes,8.50');
  await pressControl('Import, 1 item');
  expect(await screen.findByText('Tomatoes')).toBeOnTheScreen();
});

test('a skipped row shows its number and cause', async () => {
  await chooseFile('Name,Price,Barcode\nDates,20,6.28E+12');
  expect(await screen.findByText(/^Row 2 · Excel shortened the barcode to 6.28E\+12/)).toBeOnTheScreen();
});

test('an unrecognised column is mapped by hand', async () => {
  await chooseFile('Name,Prix\nMint,1.50');
  await pressControl('Price including VAT, No column');
  await pressControl('Prix');
  await screen.findByLabelText('Price including VAT, Prix');
  await waitFor(() => expect(screen.getByLabelText('Show preview')).toBeEnabled());
  await pressControl('Show preview');
  expect(await screen.findByText('1.50')).toBeOnTheScreen();
});

test('a file without rows is explained', async () => {
  await chooseFile('Name,Price');
  expect(await screen.findByText('The file has no product rows.')).toBeOnTheScreen();
});

test('the export goes to the share sheet', async () => {
  const shareFile = jest.spyOn(device.platform.sharing, 'shareFile');
  await pressControl('Export my products');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'ghalla-products.xlsx' }))
  );
});

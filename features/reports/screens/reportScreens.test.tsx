import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { recordWaste } from '@/features/inventory/services/waste';
import { closeShift } from '@/features/sales/services/closeShift';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { readData } from '@/shared/api/client';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { buyProduct } from '@/tests/helpers/purchasing';
import { openReportsTab } from '@/tests/helpers/reports';
import { pressControl } from '@/tests/helpers/screens';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

let device: OnlineDevice;

beforeAll(async () => {
  device = await createOnlineDevice();
  await readData(
    device.api.POST('/branches', {
      body: { ...SAMPLE_SETUP.branch, id: device.platform.crypto.generateId(), name: 'Narjis' },
    })
  );
  const tomatoes = addProduct(device);
  buyProduct(device, tomatoes, { price: 3_00 }, { vatMode: 'exclusive' });
  sellProduct(device, tomatoes);
  recordWaste(device, device.actor, { productId: tomatoes.id, quantity: 2000, reason: 'spoiled' });
  sellProduct(device, addProduct(device, { nameAr: 'بامية', nameEn: 'Okra', price: 23_00 }), 1000);
  closeShift(device, device.actor, 128_63);
  await runSyncCycle(device);
});

beforeEach(() => setOnline(device.platform, true));

async function openReport(label: string): Promise<void> {
  await openReportsTab(device);
  await pressControl(label);
}

async function exportCsvLines(): Promise<string[]> {
  let text = '';
  device.platform.sharing.shareFile = file => Promise.resolve(void (text = new TextDecoder().decode(file.bytes)));
  await waitFor(() => expect(screen.getAllByLabelText('Export as CSV').at(-1)).toBeEnabled());
  await pressControl('Export as CSV');
  await waitFor(() => expect(text).not.toBe(''));
  return text.split('\r\n');
}

test("a product's profit is broken down into its terms", async () => {
  await openReport('Profit by product');
  await screen.findByLabelText('Profit after waste: 19.49');
  await pressControl(/^Tomatoes, .*margin/);

  expect(await screen.findByLabelText('Sales before VAT: 9.24')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Profit after waste: .−0\.51$/)).toBeOnTheScreen();
});

test('waste is shown by reason and as a share of purchases', async () => {
  await openReport('Waste by product and reason');

  expect(await screen.findByLabelText('Spoiled: 6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Share wasted: .20\.0%/)).toBeOnTheScreen();
});

test('a shift with a shortage opens to its drawer figures', async () => {
  await openReport('Daily summary by shift');
  await pressControl(/33\.63, Short 5\.00/);

  expect(await screen.findByLabelText('Expected cash: 133.63')).toBeOnTheScreen();
});

test('the VAT summary steps back to the previous quarter', async () => {
  await openReport('VAT summary');
  await pressControl('Quarter');
  await screen.findByLabelText('Output VAT: 4.39');
  expect(screen.getByLabelText('Next period')).toBeDisabled();
  await pressControl('Previous period');

  expect(await screen.findByLabelText('Output VAT: 0.00')).toBeOnTheScreen();
});

test('a report opened offline says that it needs a connection', async () => {
  await openReportsTab(device);
  await screen.findByLabelText('VAT summary');
  setOnline(device.platform, false);
  await pressControl('VAT summary');

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

test.each([
  ['7 days', /^Sales,33\.63$/],
  ['Profit by product', /^طماطم,Tomatoes,kg,1\.250,10\.63,9\.24,3\.75,6\.00,0\.00,-0\.51,-5\.5,$/],
  ['Waste by product and reason', /^طماطم,Tomatoes,kg,2\.000,6\.00,30\.00,20\.0,6\.00,0\.00,0\.00$/],
  ['Daily summary by shift', /,33\.63,2,33\.63,.*,100\.00,0\.00,0\.00,133\.63,128\.63,-5\.00$/],
  ['Branches side by side', /^Narjis,0\.00,0,/],
  ['VAT summary', /^Net VAT,,,-0\.11,$/],
  ['1 product has negative stock', /,بامية,Okra,kg,-1\.000$/],
])('"%s" exports its figures', async (label, expectedLine) => {
  await openReport(label);

  expect(await exportCsvLines()).toContainEqual(expect.stringMatching(expectedLine));
});

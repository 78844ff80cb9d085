import { act, screen, waitFor } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { readThumbnail } from '@/tests/helpers/photos';
import { addSupplier } from '@/tests/helpers/purchasing';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';
import { setOnline } from '@/tests/helpers/server';

import { listCategories } from '../repositories/categoryRepository';
import { listActivePrices } from '../repositories/priceRepository';
import { listActiveProducts, type Product } from '../repositories/productRepository';
import { changePrices } from '../services/changePrices';
import { updateProduct } from '../services/saveProduct';

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'manager' });
});

async function openForm(label = 'Tomatoes, طماطم'): Promise<void> {
  await renderApp(device);
  await pressControl('Products');
  await pressControl(label);
}

async function startNewProduct(): Promise<void> {
  await openForm('Add product');
  await fillField('Name in Arabic', 'نعناع');
  await fillField('Price including VAT', '1.5');
}

async function saveForm(): Promise<Product | undefined> {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name in Arabic')).not.toBeOnTheScreen());
  return listActiveProducts(device.database).at(-1);
}

test('a new product is saved with every field', async () => {
  const supplier = addSupplier(device, 'Qassim Farms');
  await startNewProduct();
  await fillField('Name in English', 'Mint');
  await pressControl('By unit');
  await pressControl('Add a picture');
  await pressControl('Mint (bunch)');
  await fillField('Other names', 'pudina, نعنع');
  await fillField('Barcode', '6281007000017');
  await fillField('Scale number (PLU)', '7');
  await fillField('Reorder level', '12');
  await pressControl('Supplier: None');
  await pressControl('Qassim Farms');
  expect(await saveForm()).toMatchObject({
    nameAr: 'نعناع',
    nameEn: 'Mint',
    sellMode: 'unit',
    price: 1_50,
    imageKey: 'mint',
    aliases: ['pudina', 'نعنع'],
    barcode: '6281007000017',
    plu: '00007',
    reorderLevel: 12_000,
    supplierId: supplier.id,
  });
});

test('a category created in the form is selected', async () => {
  await startNewProduct();
  await pressControl('Category: None');
  await pressControl('Add category');
  await fillField('Category name in Arabic', 'ورقيات');
  await pressControl('Save');
  await screen.findByLabelText('Category: ورقيات');
  expect((await saveForm())?.categoryId).toBe(listCategories(device.database)[0]!.id);
});

test('a duplicate barcode is refused with the name of the other product', async () => {
  addProduct(device, { barcode: '748485200019' });
  await startNewProduct();
  await fillField('Barcode', '0748485200019');
  await pressControl('Save');
  await screen.findAllByText('“Tomatoes” already has this barcode');
  expect(listActiveProducts(device.database)).toHaveLength(1);
});

test('the camera fills in the barcode', async () => {
  device.platform.views.CameraScanner = ({ onScan }) => (
    <Pressable aria-label="Detect" onPress={() => onScan('6281007')} />
  );
  await startNewProduct();
  await pressControl('Scan the barcode');
  await pressControl('Detect');
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('6281007');
});

test('saving keeps the fields that changed while the form was open', async () => {
  const { id } = addProduct(device);
  await openForm();
  await fillField('Name in English', 'Local tomatoes');
  await act(() => {
    updateProduct(device, device.actor, id, { plu: '00123' });
    changePrices(device, device.actor, [{ productId: id, newPrice: 9_00 }], 'store');
  });
  expect(await saveForm()).toMatchObject({ nameEn: 'Local tomatoes', plu: '00123', price: 9_00 });
});

test('editing a branch price leaves the store price', async () => {
  const { id } = addProduct(device);
  changePrices(device, device.actor, [{ productId: id, newPrice: 9_00 }], 'branch');
  await openForm();
  await fillField('Price including VAT', '9.25');
  await saveForm();
  expect(listActivePrices(device.database, id)).toMatchObject([{ price: 9_25 }, { price: 8_50 }]);
});

test('a photo that failed to upload is sent again without being retaken', async () => {
  device = await createOnlineDevice();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', bytes: readThumbnail() };
  jest.spyOn(device.platform.pickers, 'pickPhoto').mockResolvedValueOnce(photo);
  setOnline(device.platform, false);
  await startNewProduct();
  await pressControl('Add a picture');
  await pressControl('Camera');
  await screen.findByLabelText(/^The photo was not uploaded/);
  setOnline(device.platform, true);
  await pressControl(/^The photo was not uploaded/);
  await screen.findByLabelText('View the picture');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  expect((await saveForm())?.imageKey).toMatch(/^photo:/);
});

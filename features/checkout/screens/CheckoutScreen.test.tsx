import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import * as catalogHooks from '@/features/catalog/hooks/useCatalog';
import * as productRepository from '@/features/catalog/repositories/productRepository';
import * as cartHooks from '@/features/sales/hooks/useCart';
import { findActiveCart } from '@/features/sales/repositories/cartRepository';
import { categories } from '@/shared/database/schema/catalog';
import { devices } from '@/shared/database/schema/stores';
import { scanCode } from '@/tests/helpers/scanners';
import { fillField, pressControl, pressKeys, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

const TOMATOES_TILE = 'Tomatoes, 8.50 / kg';
const MINT_TILE = 'Mint, 1.50 / each';

let device: ActiveDevice;
let tomatoesId: string;

const getLines = () => findActiveCart(device.database)?.lines;

beforeEach(async () => {
  device = await createOfflineDevice();
  const herbs = {
    id: device.platform.crypto.generateId(),
    nameAr: 'ورقيات',
    nameEn: 'Herbs',
    sortOrder: 0,
    isDeleted: false,
    updatedAt: 0,
  };
  device.database.insert(categories).values(herbs).run();
  tomatoesId = addProduct(device, { plu: '00123' }).id;
  addProduct(device, { nameAr: 'نعناع', nameEn: 'Mint', sellMode: 'unit', price: 1_50, categoryId: herbs.id });
  addProduct(device, { nameAr: 'أناناس', nameEn: 'Pineapple', sellMode: 'unit', price: 12_00, isQuickKey: false });
  jest.spyOn(productRepository, 'listActiveProducts');
  await renderApp(device);
});

afterEach(() => jest.restoreAllMocks());

describe('the grid', () => {
  test('opens without loading the whole catalog', () => {
    expect(screen.getByLabelText(TOMATOES_TILE)).toBeOnTheScreen();
    expect(productRepository.listActiveProducts).not.toHaveBeenCalled();
  });

  test('a category chip filters the tiles', async () => {
    await pressControl('Herbs');
    expect(await screen.findByLabelText(MINT_TILE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(TOMATOES_TILE)).toBeNull();
  });

  test('each tap on a unit tile adds one and updates its badge', async () => {
    await pressControl(MINT_TILE);
    await pressControl(MINT_TILE);
    expect(await screen.findByHintText('2 in the cart')).toBeOnTheScreen();
  });

  test('a long press on a unit tile asks for the quantity', async () => {
    await fireEvent(screen.getByLabelText(MINT_TILE), 'longPress');
    await pressKeys('12');
    await pressControl('Add, SAR 18.00');
    expect(await screen.findByHintText('12 in the cart')).toBeOnTheScreen();
  });

  test('a search result is added, and the quick keys return', async () => {
    await fillField('Name, PLU or barcode', 'الاناناس');
    await pressControl('Pineapple, 12.00 / each');
    expect(getLines()).toMatchObject([{ nameEn: 'Pineapple' }]);
    expect(await screen.findByLabelText(TOMATOES_TILE)).toBeOnTheScreen();
  });

  test('a search with no match says so', async () => {
    await fillField('Name, PLU or barcode', 'durian');
    expect(await screen.findByText('No product matches')).toBeOnTheScreen();
  });

  test.each([
    ['the weight pad', () => pressControl(TOMATOES_TILE).then(() => pressControl('1 kg'))],
    ['a scan', () => scanCode('2000123010000')],
  ])('adding through %s renders neither the grid nor another tile', async (_name, addItem) => {
    const gridHook = jest.spyOn(catalogHooks, 'useQuickKeys');
    const tileHook = jest.spyOn(cartHooks, 'useCartQuantity');
    await addItem();
    await screen.findByHintText('1.000 in the cart');
    expect(gridHook).not.toHaveBeenCalled();
    expect(tileHook.mock.calls).toEqual([[tomatoesId]]);
  });
});

describe('the weight pad', () => {
  beforeEach(() => pressControl(TOMATOES_TILE));

  test('a preset weight in exact cash takes four taps from the grid to the receipt', async () => {
    await pressControl('½ kg');
    await pressControl('Pay');
    await pressControl('Confirm');
    expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  });

  test('a weight of zero cannot be added', async () => {
    await pressKeys('0');
    expect(screen.getByLabelText('Add, SAR 0.00')).toBeDisabled();
  });

  test('the tare is subtracted', async () => {
    await pressKeys('1.3');
    await pressControl('Tare');
    await pressControl('50 g');
    await pressControl('Add, SAR 10.63');
    expect(await screen.findByHintText('1.250 in the cart')).toBeOnTheScreen();
  });

  test('a tare above the weight is explained', async () => {
    await pressControl('Tare');
    await pressKeys('2');
    await pressControl('Set tare');
    await pressKeys('1');
    expect(screen.getByText('The weight must be more than the tare')).toBeOnTheScreen();
  });

  test('an amount is converted to a weight', async () => {
    await pressControl('Amount');
    await pressKeys('10');
    await pressControl('Add, SAR 10.00');
    expect(await screen.findByHintText('1.176 in the cart')).toBeOnTheScreen();
  });

  test('125 can be corrected to 0.125 kg', async () => {
    await pressKeys('125');
    await pressControl('Add, SAR 1,062.50');
    await pressControl('I meant 0.125 kg');
    await pressControl('Add, SAR 1.06');
    expect(await screen.findByHintText('0.125 in the cart')).toBeOnTheScreen();
  });

  test('125 kg is added once confirmed', async () => {
    await pressKeys('125');
    await pressControl('Add, SAR 1,062.50');
    await pressControl('Yes, 125.000 kg');
    expect(await screen.findByHintText('125.000 in the cart')).toBeOnTheScreen();
  });
});

test('a wide window shows the cart lines beside the grid', async () => {
  await act(() => Dimensions.set({ window: { width: 1180, height: 770, scale: 2, fontScale: 1 } }));
  await pressControl(MINT_TILE);
  expect(await screen.findByLabelText('Mint, 1 × 1.50, 1.50')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open cart')).toBeNull();
});

test('a device that is retired during a sale cannot take the payment', async () => {
  await pressControl(MINT_TILE);
  await screen.findByLabelText('Pay');
  await act(() => device.database.update(devices).set({ retiredAt: 1 }).run());
  expect(screen.queryByLabelText('Pay')).toBeNull();
});

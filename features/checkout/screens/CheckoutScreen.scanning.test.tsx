import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TextInputProps, TextInputSubmitEditingEvent } from 'react-native';

import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { findActiveCart } from '@/features/sales/repositories/cartRepository';
import { detectCode, FakeCamera, scanCode } from '@/tests/helpers/scanners';
import { pressControl, renderApp } from '@/tests/helpers/screens';
import { addProduct } from '@/tests/helpers/selling';

const TOMATOES_BARCODE = '6281000000001';
const DATES_BARCODE = '2362003905002';

let device: ActiveDevice;

const getLines = () => findActiveCart(device.database)?.lines;

beforeEach(async () => {
  device = await createOfflineDevice({ platform: { haptics: { playFeedback: jest.fn() } } });
  device.platform.views.CameraScanner = FakeCamera;
  addProduct(device, { plu: '00123', barcode: TOMATOES_BARCODE });
  addProduct(device, { nameAr: 'تمر', nameEn: 'Dates', sellMode: 'unit', price: 20_00, barcode: DATES_BARCODE });
  await renderApp(device);
});

describe('a keyboard-type scanner', () => {
  test('adds a label typed in Arabic-Indic digits', async () => {
    await scanCode('٢٠٠٠١٢٣٠١٢٥٠٤');
    expect(await screen.findByText('Added Tomatoes: 1.250 kg')).toBeOnTheScreen();
  });

  test('adds one unit of a product whose barcode starts with 2', async () => {
    await scanCode(DATES_BARCODE);
    expect(getLines()).toMatchObject([{ nameEn: 'Dates', quantity: 1000 }]);
  });

  test('adds each of three scans with a CR LF suffix that arrive before any render', async () => {
    const { onChangeText, onSubmitEditing } = screen.getByLabelText('Barcode scanner input').props as TextInputProps;
    await act(() => {
      for (const scanCount of [1, 2, 3]) {
        const event = { nativeEvent: { text: DATES_BARCODE.repeat(scanCount) } } as TextInputSubmitEditingEvent;
        onChangeText!(event.nativeEvent.text);
        onSubmitEditing!(event);
        onSubmitEditing!(event);
      }
    });
    expect(getLines()).toMatchObject([{ quantity: 3000 }]);
  });

  test('adds a code that has no Enter suffix', async () => {
    await fireEvent.changeText(screen.getByLabelText('Barcode scanner input'), DATES_BARCODE);
    expect(await screen.findByHintText('1 in the cart')).toBeOnTheScreen();
  });

  test('works while the search field has the focus', async () => {
    await scanCode(DATES_BARCODE, 'Name, PLU or barcode');
    await scanCode(DATES_BARCODE, 'Name, PLU or barcode');
    expect(getLines()).toMatchObject([{ quantity: 2000 }]);
    expect(screen.getByLabelText('Name, PLU or barcode')).toHaveDisplayValue('');
  });

  test('opens the weight pad once for each scan of a weighed product', async () => {
    await scanCode(TOMATOES_BARCODE);
    await scanCode(TOMATOES_BARCODE);
    await pressControl('1 kg');
    await screen.findByHintText('1.000 in the cart');
    await pressControl('½ kg');
    expect(await screen.findByHintText('1.500 in the cart')).toBeOnTheScreen();
  });

  test('keeps "Item not found" on screen after a later successful scan', async () => {
    await scanCode('2000999012504');
    await scanCode(DATES_BARCODE);
    expect(screen.getByText('Item not found')).toBeOnTheScreen();
    expect(jest.mocked(device.platform.haptics.playFeedback).mock.calls).toEqual([['error'], ['success']]);
  });

  test('refuses a label of zero grams', async () => {
    await scanCode('2000123000000');
    expect(screen.getByText(/^The weight must be above 0/)).toBeOnTheScreen();
  });

  test('returns from the payment screen to add a late item', async () => {
    await scanCode(DATES_BARCODE);
    await pressControl('Pay');
    await screen.findByLabelText('Confirm');
    await scanCode(DATES_BARCODE);
    expect(await screen.findByHintText('2 in the cart')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Confirm')).toBeNull();
  });

  test('starts the next sale from the receipt', async () => {
    await scanCode(DATES_BARCODE);
    await pressControl('Pay');
    await pressControl('Confirm');
    await screen.findByText('Sale complete');
    await scanCode('2000123012504');
    expect(await screen.findByHintText('1 item, SAR 10.63')).toBeOnTheScreen();
  });

  test('is not read on another tab', async () => {
    await pressControl('More');
    expect(screen.queryByLabelText('Barcode scanner input')).toBeNull();
  });
});

describe('the camera', () => {
  test('adds a code once while it stays in view', async () => {
    device.platform.clock.getTime = () => 0;
    await pressControl('Scan with the camera');
    await detectCode(DATES_BARCODE);
    await detectCode(DATES_BARCODE);
    expect(getLines()).toMatchObject([{ quantity: 1000 }]);
    expect(device.platform.haptics.playFeedback).toHaveBeenCalledTimes(1);
  });

  test('has a torch', async () => {
    await pressControl('Scan with the camera');
    await pressControl('Turn the light on');
    expect(await screen.findByLabelText('Fake camera, torch on')).toBeOnTheScreen();
  });

  test('leaves the quick keys working when its permission is denied', async () => {
    device.platform.camera.requestPermission = () => Promise.resolve(false);
    await pressControl('Scan with the camera');
    await screen.findByText('The camera is not allowed');
    await pressControl('Dates, 20.00 / each');
    expect(getLines()).toHaveLength(1);
  });

  test('starts on return from the settings where it was allowed', async () => {
    const { app, camera } = device.platform;
    const addListener = jest.spyOn(app, 'addForegroundListener');
    camera.requestPermission = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    await pressControl('Scan with the camera');
    await pressControl('Open settings');
    await act(() => addListener.mock.lastCall![0]());
    expect(await screen.findByLabelText(/^Fake camera/)).toBeOnTheScreen();
  });
});

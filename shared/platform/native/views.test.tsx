import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CameraScanner, DatePicker } from './views';

interface PickerOptions {
  onValueChange: (event: unknown, date: Date) => void;
}

const mockShowPicker = jest.fn((_options: PickerOptions) => null);
const mockShowCamera = jest.fn((_props: { onBarcodeScanned: (result: { data: string }) => void }) => null);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (options: PickerOptions) => mockShowPicker(options),
  DateTimePickerAndroid: { open: (options: PickerOptions) => mockShowPicker(options) },
}));
jest.mock('expo-camera', () => ({ CameraView: (props: never) => mockShowCamera(props) }));

test('the date picker returns the date in Saudi time', async () => {
  const onChange = jest.fn();
  await render(<DatePicker label="From" date="2026-03-01" maximumDate="2026-04-01" onChange={onChange} />);
  if (Platform.OS === 'android') await fireEvent.press(screen.getByText('From'));
  mockShowPicker.mock.lastCall![0].onValueChange({}, new Date('2026-03-09T22:00:00Z'));
  expect(onChange).toHaveBeenCalledWith('2026-03-10');
});

test('the camera passes on the text of a code', async () => {
  const onScan = jest.fn();
  await render(<CameraScanner isTorchOn={false} onScan={onScan} />);
  mockShowCamera.mock.lastCall![0].onBarcodeScanned({ data: '2000123012504' });
  expect(onScan).toHaveBeenCalledWith('2000123012504');
});

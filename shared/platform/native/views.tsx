import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import { ListRow } from '@/shared/components/ListRow';
import { DAY_MS, formatDate, parseDate } from '@/shared/utils/dates';

import type { CameraScannerProps, DatePickerProps, ImageViewerProps } from '../PlatformServices';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

export function CameraScanner({ isTorchOn, onScan }: CameraScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={result => onScan(result.data)}
    />
  );
}

export function ImageViewer({ source, onClose }: ImageViewerProps): ReactNode {
  return <ImageViewing visible images={[source]} imageIndex={0} onRequestClose={onClose} />;
}

export function DatePicker({ label, date, maximumDate, onChange }: DatePickerProps): ReactNode {
  const options = {
    value: new Date(parseDate(date) + DAY_MS / 2),
    maximumDate: new Date(parseDate(maximumDate) + DAY_MS - 1),
    timeZoneName: 'Asia/Riyadh',
    onValueChange: (_event: unknown, selected: Date) => onChange(formatDate(selected.getTime())),
  };
  if (Platform.OS === 'android') {
    return <ListRow icon="calendar" title={label} value={date} onPress={() => DateTimePickerAndroid.open(options)} />;
  }
  return (
    <ListRow icon="calendar" title={label} trailing={<DateTimePicker {...options} accessibilityLabel={label} />} />
  );
}

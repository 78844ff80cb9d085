import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { ListRow } from '@/shared/components/ListRow';
import type { CameraScannerProps, DatePickerProps, ImageViewerProps } from '@/shared/platform/PlatformServices';
import { layout } from '@/shared/theme/layout';
import { colors } from '@/shared/theme/tokens';

/** Stands in for the camera: type a code and press Enter. */
export function CameraScanner({ onScan }: CameraScannerProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, layout.centered, styles.dark]}>
      <form action={data => onScan(data.get('code') as string)}>
        <input name="code" aria-label="Simulated scan" placeholder="Simulated scan" dir="ltr" />
      </form>
    </View>
  );
}

export function ImageViewer({ source, onClose }: ImageViewerProps): ReactNode {
  return (
    <Modal onRequestClose={onClose}>
      <Pressable role="button" aria-label="Close image" onPress={onClose} style={[layout.fill, styles.dark]}>
        <Image source={source} contentFit="contain" style={layout.fill} />
      </Pressable>
    </Modal>
  );
}

export function DatePicker({ label, date, maximumDate, onChange }: DatePickerProps): ReactNode {
  const input = (
    <input
      type="date"
      aria-label={label}
      value={date}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
  return <ListRow icon="calendar" title={label} trailing={input} />;
}

const styles = StyleSheet.create({
  dark: { backgroundColor: colors.text },
});

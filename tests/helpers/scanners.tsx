import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { CameraScannerProps } from '@/shared/platform/PlatformServices';

/** Sends `code` and Enter, as a keyboard-type scanner does. */
export async function scanCode(code: string, inputLabel = 'Barcode scanner input'): Promise<void> {
  const input = await screen.findByLabelText(inputLabel);
  await fireEvent.changeText(input, code);
  await fireEvent(input, 'submitEditing', { nativeEvent: { text: code } });
}

export function FakeCamera({ isTorchOn, onScan }: CameraScannerProps) {
  return <TextInput aria-label={`Fake camera, torch ${isTorchOn ? 'on' : 'off'}`} onChangeText={onScan} />;
}

/** Reports one detection of `code` from a mounted FakeCamera. */
export async function detectCode(code: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(/^Fake camera/), code);
}

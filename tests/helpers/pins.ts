import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/dev/standIns/sampleStore';

import { pressControl, pressKeys } from './screens';

export async function choosePin(pin = TEST_PIN): Promise<void> {
  await screen.findByText('Choose a 4-digit PIN');
  await pressKeys(pin + pin);
}

export async function enterPin(pin = TEST_PIN): Promise<void> {
  await screen.findByText('Enter your PIN');
  await pressKeys(pin);
}

/** Answers the approval dialog as `managerName`, or as the first manager whom a test helper has added. */
export async function approveWithPin(managerName?: string): Promise<void> {
  await screen.findByText('Manager approval');
  if (managerName) await pressControl(managerName);
  await enterPin();
}

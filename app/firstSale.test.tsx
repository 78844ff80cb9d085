import { render, screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { fillStoreSetup, submitSignInForm } from '@/tests/helpers/accountScreens';
import { choosePin } from '@/tests/helpers/pins';
import { fillField, pressControl, pressKeys } from '@/tests/helpers/screens';
import { generateEmailAddress, getServerConnection } from '@/tests/helpers/server';

import { App } from './App';

async function setUpStoreAndDevice() {
  await fillStoreSetup();
  await pressControl('Create store');
  await pressControl('Register this device');
  await choosePin();
  await fillField('Portal OTP', '123456');
  await pressControl('Connect device');
  await pressControl('Go to checkout');
}

async function addTomatoes() {
  await pressControl('Add your first product');
  await pressControl('Add product');
  await fillField('Name in Arabic', 'طماطم');
  await fillField('Name in English', 'Tomatoes');
  await fillField('Price including VAT', '8.50');
  await pressControl('Save');
}

test('acceptance 1: a fresh account sells 1.250 kg at 8.50, and the invoice is reported', async () => {
  await render(<App services={createNodeServices(getServerConnection())} />);
  await submitSignInForm(generateEmailAddress());
  await setUpStoreAndDevice();
  await addTomatoes();
  await pressControl('Checkout');
  await pressControl('Open a shift');
  await pressControl('Start selling');

  await pressControl('Tomatoes, 8.50 / kg');
  await pressKeys('1.250');
  await pressControl('Add, SAR 10.63');
  await pressControl('Pay');
  await pressControl('Confirm');

  expect(await screen.findByLabelText(/VAT 15%.*: 1\.39$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invoice QR code')).not.toBeEmptyElement();
  expect(await screen.findByText('Reported to ZATCA')).toBeOnTheScreen();
});

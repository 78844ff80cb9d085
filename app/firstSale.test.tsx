import { render, screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { choosePin } from '@/tests/helpers/pins';
import { fillField, pressControl, pressKeys } from '@/tests/helpers/screens';
import { fetchSignInCode, generateEmailAddress, getServerConnection } from '@/tests/helpers/server';

import { App } from './App';

async function signInAsNewUser() {
  const contact = generateEmailAddress();
  await fillField('Mobile number or e-mail', contact);
  await pressControl('Send code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await fetchSignInCode(contact));
  await pressControl('Sign in');
}

async function setUpStoreAndDevice() {
  const { owner_name, store, branch } = SAMPLE_SETUP;
  await fillField('Your name', owner_name);
  await fillField('Legal name in Arabic', store.legal_name_ar);
  await fillField('Legal name in English', store.legal_name_en);
  await fillField('VAT number', store.vat_number);
  await fillField(/^Commercial registration/, store.cr_number);
  await fillField('Branch name', branch.name);
  await fillField('Building number', branch.building_number);
  await fillField('Street', branch.street);
  await fillField('District', branch.district);
  await fillField('City', branch.city);
  await fillField('Postal code', branch.postal_code);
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
  await signInAsNewUser();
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

import { screen } from '@testing-library/react-native';

import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { fillField, pressControl, renderApp } from './screens';
import { fetchSignInCode } from './server';

export async function submitSignInForm(contact: string): Promise<void> {
  await fillField('Mobile number or e-mail', contact);
  await pressControl('Send code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await fetchSignInCode(contact));
  await pressControl('Sign in');
}

export async function fillStoreSetup(): Promise<void> {
  const { owner_name, store, branch } = SAMPLE_SETUP;
  await fillField('Your name', owner_name);
  await fillField('Legal name in Arabic', store.legal_name_ar);
  await fillField('Legal name in English', store.legal_name_en);
  await fillField('VAT number', store.vat_number);
  await fillField(/^Commercial registration/, store.cr_number);
  await fillBranchFields(branch.name);
}

export async function fillBranchFields(name: string): Promise<void> {
  const { branch } = SAMPLE_SETUP;
  await fillField('Branch name', name);
  await fillField('Building number', branch.building_number);
  await fillField('Street', branch.street);
  await fillField('District', branch.district);
  await fillField('City', branch.city);
  await fillField('Postal code', branch.postal_code);
}

export async function openMoreEntry(context: ServiceContext, label: string | RegExp): Promise<void> {
  await renderApp(context);
  await pressControl('More');
  await pressControl(label);
}

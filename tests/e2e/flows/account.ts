import { SAMPLE_SETUP, TEST_PIN } from '@/dev/standIns/sampleStore';
import { fetchSignInCode, generateEmailAddress } from '@/tests/helpers/server';

import type { AppPage } from '../support/AppPage';

export const DEMO_CONTACTS = {
  owner: 'owner@example.com',
  manager: 'manager@example.com',
  cashier: 'cashier@example.com',
};

export async function requestCode(app: AppPage, contact: string): Promise<void> {
  await app.fillField(app.t('auth.contact'), contact);
  await app.pressControl(app.t('auth.sendCode'));
  await app.getByLabel(app.t('auth.code')).waitFor();
}

export async function enterCode(app: AppPage, contact: string): Promise<void> {
  await app.fillField(app.t('auth.code'), await fetchSignInCode(contact));
  await app.pressControl(app.t('auth.signIn'));
}

export async function signIn(app: AppPage, contact: string): Promise<void> {
  await requestCode(app, contact);
  await enterCode(app, contact);
}

export async function createStore(app: AppPage): Promise<void> {
  const { t } = app;
  const { owner_name, store, branch } = SAMPLE_SETUP;
  await app.fillField(t('stores.ownerName'), owner_name);
  await app.fillField(t('stores.legalNameAr'), store.legal_name_ar);
  await app.fillField(t('stores.legalNameEn'), store.legal_name_en);
  await app.fillField(t('stores.vatNumber'), store.vat_number);
  await app.fillField(t('stores.crNumber'), store.cr_number);
  await app.fillField(t('stores.branchName'), branch.name);
  await app.fillField(t('stores.buildingNumber'), branch.building_number);
  await app.fillField(t('stores.street'), branch.street);
  await app.fillField(t('stores.district'), branch.district);
  await app.fillField(t('stores.city'), branch.city);
  await app.fillField(t('stores.postalCode'), branch.postal_code);
  await app.pressControl(t('stores.setup.submit'));
}

export async function choosePin(app: AppPage): Promise<void> {
  await app.getByText(app.t('auth.pin.choose')).waitFor();
  await app.pressKeys(TEST_PIN);
  await app.getByText(app.t('auth.pin.repeat')).waitFor();
  await app.pressKeys(TEST_PIN);
}

/** Answers the lock screen, which follows every restart, or the approval dialog. */
export async function enterPin(app: AppPage): Promise<void> {
  await app.getByText(app.t('auth.pin.enter')).waitFor();
  await app.pressKeys(TEST_PIN);
}

async function registerDevice(app: AppPage): Promise<void> {
  await app.pressControl(app.t('stores.device.submit'));
  await choosePin(app);
}

async function onboardDevice(app: AppPage): Promise<void> {
  await app.fillField(app.t('onboarding.otp'), '123456');
  await app.pressControl(app.t('onboarding.submit'));
  await app.pressControl(app.t('onboarding.goToCheckout'));
}

/** Goes from Sign-in to Checkout as the owner of a new store, and returns their contact. */
export async function setUpNewStore(app: AppPage): Promise<string> {
  const contact = generateEmailAddress();
  await signIn(app, contact);
  await createStore(app);
  await registerDevice(app);
  await onboardDevice(app);
  return contact;
}

/** Goes from Sign-in to Checkout on a new device of the store that `contact` owns or manages. */
export async function joinStore(app: AppPage, contact: string): Promise<void> {
  await signIn(app, contact);
  await registerDevice(app);
  await onboardDevice(app);
}

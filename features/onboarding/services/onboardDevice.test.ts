import { SAMPLE_SETUP } from '@/dev/standIns/sampleStore';
import { getChain } from '@/features/invoicing/repositories/chainRepository';
import { getCurrentSeller } from '@/features/invoicing/services/seller';
import { loadSigner } from '@/features/invoicing/services/signer';
import { findPrivateKey } from '@/features/invoicing/services/signingKey';
import { updateStoreDetails } from '@/features/stores/services/storeSettings';
import { DAY_MS } from '@/shared/utils/dates';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { listElementTexts, setClockError, waitForDecision } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';
import { dropNextResponse } from '@/tests/helpers/server';

import { signComplianceDocuments } from './complianceDocuments';
import { findInterruptedAttempt, onboardDevice, renewCertificate } from './onboardDevice';

const INVALID_OTP = '000000';

let device: OnlineDevice;

beforeEach(async () => {
  device = await createOnlineDevice();
});

function sellAndReport() {
  return waitForDecision(device, sellProduct(device, addProduct(device)).sale.id);
}

test.each([
  ['/zatca/onboarding/csr', onboardDevice],
  ['/zatca/onboarding/compliance', onboardDevice],
  ['/zatca/onboarding/renewal', renewCertificate],
  ['/zatca/onboarding/compliance', renewCertificate],
])('after a lost response from %s, %p resumes without a valid OTP', async (path, obtainCertificate) => {
  dropNextResponse(device.platform, path);
  await expect(obtainCertificate(device, '123456')).rejects.toThrow('unreachable');
  await obtainCertificate(device, INVALID_OTP);
  expect(await sellAndReport()).toMatchObject({ zatcaState: 'reported' });
});

test('a refused OTP leaves the current certificate and no attempt to resume', async () => {
  const chain = getChain(device.database);
  await expect(renewCertificate(device, INVALID_OTP)).rejects.toMatchObject({ code: 'invalid_otp' });
  expect([getChain(device.database), findInterruptedAttempt(device)]).toEqual([chain, undefined]);
});

test('an attempt that stopped after installing its certificate is not resumed, which would reset the counter', async () => {
  device.platform.secureStorage.removeItem = () => Promise.reject(new Error('Process killed'));
  await expect(renewCertificate(device, '123456')).rejects.toThrow('Process killed');
  expect(findInterruptedAttempt(device)).toBeUndefined();
});

test('a renewal restarts the counter and continues the invoice numbers', async () => {
  await sellAndReport();
  await renewCertificate(device, '123456');
  const { zatcaState, icv, invoiceNumber } = await sellAndReport();
  expect([zatcaState, icv, invoiceNumber.slice(-6)]).toEqual(['reported', 1, '000002']);
});

test('a renewal deletes the previous key', async () => {
  const { keyId } = getChain(device.database);
  await renewCertificate(device, '123456');
  expect(findPrivateKey(device.platform, keyId)).toBeUndefined();
});

test('a renewal is refused while a sale is unsynced', async () => {
  sellProduct(device, addProduct(device));
  await expect(renewCertificate(device, '123456')).rejects.toThrow('The outbox has pending records');
});

test('a clock in the future does not fail the compliance check', async () => {
  setClockError(device, 400 * DAY_MS);
  await expect(onboardDevice(device, '123456')).resolves.toBeUndefined();
});

test('a company name of 98 bytes can be onboarded', async () => {
  await updateStoreDetails(device, { ...SAMPLE_SETUP.store, legal_name_ar: 'ش'.repeat(49) });
  await expect(onboardDevice(device, '123456')).resolves.toBeUndefined();
});

test('both compliance notes state a reason', () => {
  const signer = loadSigner(device, getChain(device.database));
  const documents = signComplianceDocuments(device.platform, getCurrentSeller(device.database), signer, Date.now());
  expect(documents.map(xml => listElementTexts(xml, 'cbc:InstructionNote').length)).toEqual([0, 1, 1]);
});

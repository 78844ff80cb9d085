import { screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { signIn } from '@/features/auth/services/signIn';
import { createServiceContext } from '@/shared/context/ServiceContext';
import type { Role } from '@/shared/session/roles';
import { fillStoreSetup } from '@/tests/helpers/accountScreens';
import { addOnlineBranch, createOnlineDevice, verifyContact } from '@/tests/helpers/onlineDevice';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { dropNextResponse, generateEmailAddress, getServerConnection } from '@/tests/helpers/server';

import { inviteMember } from '../services/members';

async function openNewInstall(contact = generateEmailAddress()) {
  const context = await createServiceContext(createNodeServices(getServerConnection()));
  await signIn(context, await verifyContact(context, contact));
  await renderApp(context);
  return context;
}

async function openInvitation(role: Role) {
  const ownerDevice = await createOnlineDevice();
  const contact = generateEmailAddress();
  await inviteMember(ownerDevice, {
    contact,
    name: 'Salem',
    role,
    branch_ids: [getDevice(ownerDevice.database).branchId],
  });
  await openNewInstall(contact);
}

describe('store setup', () => {
  test('an invalid VAT number is explained at its field', async () => {
    await openNewInstall();
    await fillStoreSetup();
    await fillField('VAT number', '12345');
    await pressControl('Create store');
    expect(await screen.findByText('15 digits, starting and ending with 3')).toBeOnTheScreen();
  });

  test('a retry after a lost response leads to the device pick', async () => {
    const { platform } = await openNewInstall();
    await fillStoreSetup();
    dropNextResponse(platform, '/stores');
    await pressControl('Create store');
    await screen.findByText(/No connection/);
    await pressControl('Create store');
    expect(await screen.findByLabelText('Register this device')).toBeOnTheScreen();
  });
});

describe('device pick', () => {
  test('the device is registered in the chosen branch under the entered name', async () => {
    const ownerDevice = await createOnlineDevice();
    const branchId = await addOnlineBranch(ownerDevice, 'Rawdah');
    const { database } = await openNewInstall(ownerDevice.contact);
    await pressControl('Rawdah');
    await fillField('Device name', 'Front');
    await pressControl('Register this device');
    await screen.findByText('Choose a 4-digit PIN');
    expect(getDevice(database)).toMatchObject({ branchId, label: 'Front' });
  });

  test('the suggested name differs from that of an existing device', async () => {
    await openNewInstall((await createOnlineDevice()).contact);
    expect(await screen.findByDisplayValue('Till 2')).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  test('a manager who accepts goes to the device pick', async () => {
    await openInvitation('manager');
    await pressControl('Join the store');
    expect(await screen.findByLabelText('Register this device')).toBeOnTheScreen();
  });

  test('a cashier who accepts is told that a manager must register the device', async () => {
    await openInvitation('cashier');
    await pressControl('Join the store');
    expect(await screen.findByText(/ask a manager or the owner to sign in here/)).toBeOnTheScreen();
  });

  test('a user who declines goes to store setup', async () => {
    await openInvitation('cashier');
    await pressControl('Decline');
    expect(await screen.findByLabelText('Create store')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { getBranch, getStore } from '@/features/stores/repositories/storeRepository';
import { fillBranchFields, openMoreEntry } from '@/tests/helpers/accountScreens';
import { addOnlineBranch, addOnlineMember, createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';
import { fillField, pressControl } from '@/tests/helpers/screens';
import { setOnline } from '@/tests/helpers/server';

let device: OnlineDevice;

async function saveForm() {
  await pressControl('Save');
  await screen.findByText('Saved');
}

async function pressAndConfirm(label: string) {
  await pressControl(label);
  await screen.findByLabelText('Cancel');
  await pressControl(label);
}

beforeEach(async () => {
  device = await createOnlineDevice();
});

describe('store', () => {
  test('the legal name can be corrected', async () => {
    await openMoreEntry(device, 'Store details');
    await fillField('Legal name in English', 'Al Hasad Co.');
    await saveForm();
    expect(getStore(device.database).legalNameEn).toBe('Al Hasad Co.');
  });

  test('the VAT number is read-only after onboarding', async () => {
    await openMoreEntry(device, 'Store details');
    expect(await screen.findByLabelText('VAT number')).toBeDisabled();
  });

  test('the settings are saved', async () => {
    await openMoreEntry(device, 'Store settings');
    await pressControl('Business day starts at: 00:00');
    await pressControl('04:00');
    await fillField('Cashier discount limit (%)', '٢٥');
    await saveForm();
    expect(getStore(device.database)).toMatchObject({ businessDayStartHour: 4, cashierDiscountLimitPercent: 25 });
  });

  test('a save without a connection keeps the input', async () => {
    await openMoreEntry(device, 'Store settings');
    await fillField('Receipt footer', 'Thank you');
    setOnline(device.platform, false);
    await pressControl('Save');
    await screen.findByText(/No connection. Check the internet/);
    expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
  });
});

describe('branches', () => {
  test('an added branch appears in the list', async () => {
    await openMoreEntry(device, 'Branches');
    await pressControl('Add branch');
    await fillBranchFields('Malaz');
    await saveForm();
    expect(await screen.findByLabelText(/^Malaz, /)).toBeOnTheScreen();
  });

  test('a deactivated branch is marked in the list', async () => {
    await addOnlineBranch(device, 'Malaz');
    await openMoreEntry(device, 'Branches');
    await pressControl(/^Malaz, /);
    await pressAndConfirm('Deactivate branch');
    expect(await screen.findByLabelText(/^Malaz, .*Deactivated$/)).toBeOnTheScreen();
  });

  test('a manager corrects the address of their branch', async () => {
    await device.session.setActiveUser((await addOnlineMember(device, 'manager')).userId);
    await openMoreEntry(device, 'Branch address');
    await fillField('Building number', '7001');
    await saveForm();
    expect(getBranch(device.database).buildingNumber).toBe('7001');
  });
});

describe('staff', () => {
  async function fillInvitation() {
    await openMoreEntry(device, 'Staff');
    await pressControl('Add staff member');
    await fillField('Name', 'Yousef');
    await fillField('Mobile number or e-mail', '0551234567');
  }

  test('an added member is listed as invited', async () => {
    await fillInvitation();
    await pressControl('Invite');
    await screen.findByText('Invited');
    expect(screen.getByLabelText(/^Yousef, Cashier .*Olaya/)).toBeOnTheScreen();
  });

  test('a cashier needs a branch', async () => {
    await fillInvitation();
    await pressControl('Olaya');
    await pressControl('Invite');
    expect(await screen.findByText('Choose at least one branch')).toBeOnTheScreen();
  });

  test('the list shows a changed role', async () => {
    await addOnlineMember(device, 'cashier', { name: 'Yousef' });
    await openMoreEntry(device, 'Staff');
    await pressControl(/^Yousef, Cashier/);
    await pressControl('Manager');
    await saveForm();
    expect(await screen.findByLabelText(/^Yousef, Manager/)).toBeOnTheScreen();
  });

  test('a deactivated member is signed out of this device', async () => {
    const cashier = await addOnlineMember(device, 'cashier', { name: 'Yousef' });
    await openMoreEntry(device, 'Staff');
    await pressControl(/^Yousef, Cashier/);
    await pressAndConfirm('Deactivate');
    await screen.findByText('Deactivated');
    expect(device.session.findLogin(cashier.userId)).toBeUndefined();
  });

  test('the last owner is told to add another first', async () => {
    await openMoreEntry(device, 'Staff');
    await pressControl(/^Abdullah, Owner/);
    await pressAndConfirm('Deactivate');
    expect(await screen.findByText(/Add another owner first/)).toBeOnTheScreen();
  });

  test('an owner who demotes themselves returns to the menu of their new role', async () => {
    await addOnlineMember(device, 'owner');
    await openMoreEntry(device, 'Staff');
    await pressControl(/^Abdullah, Owner/);
    await pressControl('Manager');
    await pressControl('Olaya');
    await saveForm();
    expect(await screen.findByLabelText('Branch address')).toBeOnTheScreen();
  });

  test('the list says that it needs a connection', async () => {
    await openMoreEntry(await createOfflineDevice(), 'Staff');
    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  });
});

describe('devices', () => {
  test('the list shows tax status, last sync and certificate expiry', async () => {
    await openMoreEntry(device, 'Devices');
    expect(await screen.findByLabelText('ZATCA: Connected')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Last sync: .*\d{2}:\d{2}/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Certificate valid until: \d{4}-/)).toBeOnTheScreen();
  });

  test('the list shows a changed name', async () => {
    await openMoreEntry(device, 'Devices');
    await pressControl('Edit, Till 1');
    await fillField('Device name', 'Front');
    await saveForm();
    expect(await screen.findByLabelText('Edit, Front')).toBeOnTheScreen();
  });

  test('retiring the device in use closes its tabs', async () => {
    await openMoreEntry(device, 'Devices');
    await pressControl('Edit, Till 1');
    await pressAndConfirm('Retire device');
    expect(await screen.findByText('This device is retired')).toBeOnTheScreen();
  });
});

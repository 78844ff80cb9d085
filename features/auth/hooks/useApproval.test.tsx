import { render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/app/providers/AppProviders';
import { addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { AppButton } from '@/shared/components/AppButton';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { createTranslator } from '@/shared/locales/i18n';
import { submitSignInForm } from '@/tests/helpers/accountScreens';
import { addOnlineMember, createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { approveWithPin, choosePin, enterPin } from '@/tests/helpers/pins';
import { pressControl } from '@/tests/helpers/screens';

import { ApprovalProvider } from '../components/ApprovalProvider';
import { findMember } from '../repositories/memberRepository';
import { signOut } from '../services/signIn';
import { useApproval } from './useApproval';
import { MemberProvider } from './useMember';

const onResult = jest.fn();

function RequestButton() {
  const requestApproval = useApproval();
  return <AppButton label="Request" onPress={() => void requestApproval('Void the sale').then(onResult)} />;
}

async function requestApproval(context: ServiceContext) {
  onResult.mockClear();
  await render(
    <AppProviders context={context} translator={createTranslator('en')}>
      <MemberProvider value={findMember(context.database, context.session.findLogin()?.memberId)}>
        <ApprovalProvider>
          <RequestButton />
        </ApprovalProvider>
      </MemberProvider>
    </AppProviders>
  );
  await pressControl('Request');
}

async function createDeviceWithOnlyCashier() {
  const device = await createOnlineDevice();
  const cashier = await addOnlineMember(device, 'cashier');
  await signOut(device);
  await device.session.setActiveUser(cashier.userId);
  return { device, cashier };
}

const expectResult = (result: unknown) => waitFor(() => expect(onResult).toHaveBeenCalledWith(result));

test('a manager needs no approval', async () => {
  const device = await createOfflineDevice({ role: 'manager' });
  await requestApproval(device);
  await expectResult(device.actor);
});

test("the chosen manager's PIN approves a cashier's request", async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  await addOfflineMember(device, 'owner', 'Abdullah');
  const manager = await addOfflineMember(device, 'manager', 'Salem');
  await requestApproval(device);
  await approveWithPin('Salem');
  await expectResult({ ...device.actor, approvedBy: manager.actorId });
});

test("the cashier's own PIN does not approve", async () => {
  const device = await createOfflineDevice({ role: 'cashier' });
  device.session.savePin((await addOfflineMember(device, 'manager')).actorId, '7391');
  await requestApproval(device);
  await enterPin();
  await screen.findByText(/Wrong PIN/);
  expect(onResult).not.toHaveBeenCalled();
});

test('a cancelled request resolves to null', async () => {
  await requestApproval(await createOfflineDevice({ role: 'cashier' }));
  await pressControl('Cancel');
  await expectResult(null);
});

test('with no manager enrolled, one approves by code and the cashier stays active', async () => {
  const { device, cashier } = await createDeviceWithOnlyCashier();
  await requestApproval(device);
  await submitSignInForm(device.contact);
  await choosePin();
  await expectResult({ actorId: cashier.actorId, approvedBy: device.actor.actorId });
  expect(device.session.findLogin()?.userId).toBe(cashier.userId);
});

test("a cashier's code does not approve", async () => {
  const { device, cashier } = await createDeviceWithOnlyCashier();
  await requestApproval(device);
  await submitSignInForm(cashier.contact);
  expect(await screen.findByText(/is not a manager/)).toBeOnTheScreen();
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ApprovalProvider } from '@/features/auth/components/ApprovalProvider';
import { type EntryStep, useEntryStep } from '@/features/auth/hooks/useEntryStep';
import { MemberProvider, useActiveLogin, useMemberById } from '@/features/auth/hooks/useMember';
import { ChoosePinScreen } from '@/features/auth/screens/ChoosePinScreen';
import { LockScreen } from '@/features/auth/screens/LockScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { RetiredDeviceScreen } from '@/features/settings/screens/RetiredDeviceScreen';
import { JoinStoreScreen } from '@/features/stores/screens/JoinStoreScreen';
import { useSyncScheduler } from '@/features/sync/hooks/useSyncScheduler';
import { runSyncCycle } from '@/features/sync/services/syncCycle';

import { MainNavigator } from './MainNavigator';

const EntryStack = createNativeStackNavigator();

const ENTRY_SCREENS: Record<EntryStep, ComponentType> = {
  SignIn: SignInScreen,
  JoinStore: JoinStoreScreen,
  Lock: LockScreen,
  RetiredDevice: () => <RetiredDeviceScreen syncRecords={runSyncCycle} />,
  ChoosePin: ChoosePinScreen,
};

export function RootNavigator(): ReactNode {
  const entryStep = useEntryStep();
  const member = useMemberById(useActiveLogin()?.memberId);
  useSyncScheduler();

  if (entryStep) {
    return (
      <EntryStack.Navigator screenOptions={{ headerShown: false }}>
        <EntryStack.Screen name={entryStep} component={ENTRY_SCREENS[entryStep]} />
      </EntryStack.Navigator>
    );
  }
  return (
    <MemberProvider key={member?.id} value={member}>
      <ApprovalProvider>
        <Portal.Host>
          <MainNavigator />
        </Portal.Host>
      </ApprovalProvider>
    </MemberProvider>
  );
}

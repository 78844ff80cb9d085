import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { useIsRegistered } from '@/features/auth/hooks/useDevice';
import { MemberProvider, useActiveLogin, useMemberById } from '@/features/auth/hooks/useMember';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { JoinStoreScreen } from '@/features/stores/screens/JoinStoreScreen';
import { useSyncScheduler } from '@/features/sync/hooks/useSyncScheduler';

import { MainNavigator } from './MainNavigator';

const EntryStack = createNativeStackNavigator();

export function RootNavigator(): ReactNode {
  const login = useActiveLogin();
  const isRegistered = useIsRegistered();
  const member = useMemberById(login?.memberId);
  useSyncScheduler();

  if (isRegistered && member) {
    return (
      <MemberProvider key={member.id} value={member}>
        <Portal.Host>
          <MainNavigator />
        </Portal.Host>
      </MemberProvider>
    );
  }
  return (
    <EntryStack.Navigator screenOptions={{ headerShown: false }}>
      {login ? (
        <EntryStack.Screen name="JoinStore" component={JoinStoreScreen} />
      ) : (
        <EntryStack.Screen name="SignIn" component={SignInScreen} />
      )}
    </EntryStack.Navigator>
  );
}

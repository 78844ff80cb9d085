import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect } from 'react';

import { useMember } from '@/features/auth/hooks/useMember';
import { usePhotoDownloads } from '@/features/catalog/hooks/usePhotoDownloads';
import { usePriceExpiry } from '@/features/catalog/hooks/usePriceExpiry';
import { useIsOnboarded } from '@/features/invoicing/hooks/useIsOnboarded';
import { precomputeCurveTables } from '@/features/invoicing/services/signer';
import { useSalesRateRefresh } from '@/features/purchasing/hooks/useSalesRateRefresh';
import { useIssuerRefresh } from '@/features/sales/hooks/useOtherDevices';
import { useKeepAwakeDuringShift } from '@/features/shifts/hooks/useKeepAwakeDuringShift';
import { useServices } from '@/shared/context/useServices';
import type { RouteName, StackParams } from '@/shared/navigation/routes';
import { hasRole } from '@/shared/session/roles';

import { featureRoutes } from './featureRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function MainNavigator(): ReactNode {
  const context = useServices();
  const member = useMember();
  const shouldOfferOnboarding = !useIsOnboarded() && hasRole(member, 'manager');
  const permittedRoutes = Object.entries(featureRoutes).filter(([, route]) => hasRole(member, route.role));

  useEffect(() => precomputeCurveTables(context), [context]);
  useKeepAwakeDuringShift();
  useIssuerRefresh();
  usePriceExpiry();
  usePhotoDownloads();
  useSalesRateRefresh();

  return (
    <Stack.Navigator
      initialRouteName={shouldOfferOnboarding ? 'DeviceOnboarding' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {permittedRoutes.map(([name, route]) => (
        <Stack.Screen key={name} name={name as RouteName} component={route.screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

import type { RouteTable } from '@/shared/navigation/routes';

import { DeviceOnboardingScreen } from './screens/DeviceOnboardingScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    DeviceOnboarding: undefined;
  }
}

export const onboardingRoutes: RouteTable = {
  DeviceOnboarding: { screen: DeviceOnboardingScreen, role: 'manager' },
};

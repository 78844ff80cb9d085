import type { RouteTable } from '@/shared/navigation/routes';

import { DeviceOnboardingScreen } from './screens/DeviceOnboardingScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    DeviceOnboarding: undefined;
    TaxStatus: undefined;
    RejectedInvoice: { saleId: string };
  }
}

export const onboardingRoutes: RouteTable = {
  DeviceOnboarding: { screen: DeviceOnboardingScreen, role: 'manager' },
};

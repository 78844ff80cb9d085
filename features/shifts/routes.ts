import type { RouteTable } from '@/shared/navigation/routes';

import { OpenShiftScreen } from './screens/OpenShiftScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    OpenShift: undefined;
  }
}

export const shiftsRoutes: RouteTable = {
  OpenShift: { screen: OpenShiftScreen, role: 'cashier' },
};

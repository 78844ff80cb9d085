import type { Schemas } from '@/shared/api/types';
import type { RouteTable } from '@/shared/navigation/routes';

import { CashMovementScreen } from './screens/CashMovementScreen';
import { OpenShiftScreen } from './screens/OpenShiftScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    OpenShift: undefined;
    CashMovement: { direction: Schemas['CashDirection'] };
  }
}

export const shiftsRoutes: RouteTable = {
  OpenShift: { screen: OpenShiftScreen, role: 'cashier' },
  CashMovement: { screen: CashMovementScreen, role: 'cashier' },
};

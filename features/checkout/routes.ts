import type { RouteTable } from '@/shared/navigation/routes';

import { PaymentScreen } from './screens/PaymentScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Payment: undefined;
  }
}

export const checkoutRoutes: RouteTable = {
  Payment: { screen: PaymentScreen, role: 'cashier' },
};

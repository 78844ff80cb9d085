import type { RouteTable } from '@/shared/navigation/routes';

import { PaymentScreen } from './screens/PaymentScreen';
import type { PaymentMode } from './services/settlement';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Payment: { mode: PaymentMode };
  }
}

export const checkoutRoutes: RouteTable = {
  Payment: { screen: PaymentScreen, role: 'cashier' },
};

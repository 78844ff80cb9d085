import type { RouteTable } from '@/shared/navigation/routes';

import { ReceiptScreen } from './screens/ReceiptScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Receipt: { saleId: string };
  }
}

export const salesRoutes: RouteTable = {
  Receipt: { screen: ReceiptScreen, role: 'cashier' },
};

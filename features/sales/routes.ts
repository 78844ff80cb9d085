import type { RouteTable } from '@/shared/navigation/routes';

import { ReceiptScreen } from './screens/ReceiptScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Receipt: { saleId: string };
    SalesHistory: undefined;
    CurrentShift: undefined;
    PrinterSettings: undefined;
  }
}

export const salesRoutes: RouteTable = {
  Receipt: { screen: ReceiptScreen, role: 'cashier' },
};

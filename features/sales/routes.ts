import type { RouteTable } from '@/shared/navigation/routes';

import { CloseShiftScreen } from './screens/CloseShiftScreen';
import { CurrentShiftScreen } from './screens/CurrentShiftScreen';
import { OrphanedRefundScreen } from './screens/OrphanedRefundScreen';
import { OrphanedShiftsScreen } from './screens/OrphanedShiftsScreen';
import { PastShiftsScreen } from './screens/PastShiftsScreen';
import { PrinterSettingsScreen } from './screens/PrinterSettingsScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { RefundScreen } from './screens/RefundScreen';
import { SalesHistoryScreen } from './screens/SalesHistoryScreen';
import { ShiftSummaryScreen } from './screens/ShiftSummaryScreen';
import type { ReceiptReference } from './services/receiptReference';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    /** Without `isReprint`, the screen confirms a sale or refund that has just been made. */
    Receipt: { saleId: string; isReprint?: boolean };
    PrinterSettings: undefined;
    SalesHistory: undefined;
    Refund: { saleId: string; isVoid: boolean };
    OrphanedRefund: { reference: ReceiptReference };
    CurrentShift: undefined;
    CloseShift: undefined;
    ShiftSummary: { shiftId: string };
    PastShifts: undefined;
    OrphanedShifts: undefined;
  }
}

export const salesRoutes: RouteTable = {
  Receipt: { screen: ReceiptScreen, role: 'cashier' },
  PrinterSettings: { screen: PrinterSettingsScreen, role: 'cashier' },
  SalesHistory: { screen: SalesHistoryScreen, role: 'cashier' },
  Refund: { screen: RefundScreen, role: 'cashier' },
  OrphanedRefund: { screen: OrphanedRefundScreen, role: 'manager' },
  CurrentShift: { screen: CurrentShiftScreen, role: 'cashier' },
  CloseShift: { screen: CloseShiftScreen, role: 'cashier' },
  ShiftSummary: { screen: ShiftSummaryScreen, role: 'cashier' },
  PastShifts: { screen: PastShiftsScreen, role: 'cashier' },
  OrphanedShifts: { screen: OrphanedShiftsScreen, role: 'manager' },
};

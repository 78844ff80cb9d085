import type { RouteTable } from '@/shared/navigation/routes';

import { BranchesReportScreen } from './screens/BranchesReportScreen';
import { NegativeStockReportScreen } from './screens/NegativeStockReportScreen';
import { ProfitReportScreen } from './screens/ProfitReportScreen';
import { ShiftsReportScreen } from './screens/ShiftsReportScreen';
import { VatReportScreen } from './screens/VatReportScreen';
import { WasteReportScreen } from './screens/WasteReportScreen';
import type { ReportFilter } from './services/reportApi';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    ProfitReport: ReportFilter;
    WasteReport: ReportFilter;
    ShiftsReport: ReportFilter;
    BranchesReport: ReportFilter;
    VatReport: Pick<ReportFilter, 'branchId'>;
    NegativeStockReport: Pick<ReportFilter, 'branchId'>;
  }
}

export const reportsRoutes: RouteTable = {
  ProfitReport: { screen: ProfitReportScreen, role: 'manager' },
  WasteReport: { screen: WasteReportScreen, role: 'manager' },
  ShiftsReport: { screen: ShiftsReportScreen, role: 'manager' },
  BranchesReport: { screen: BranchesReportScreen, role: 'manager' },
  VatReport: { screen: VatReportScreen, role: 'manager' },
  NegativeStockReport: { screen: NegativeStockReportScreen, role: 'manager' },
};

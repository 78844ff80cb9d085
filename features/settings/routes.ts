import type { RouteTable } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    StoreDetails: undefined;
    BranchForm: { branchId?: string };
  }
}

export const settingsRoutes: RouteTable = {};

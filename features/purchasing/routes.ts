import type { RouteTable } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Purchases: undefined;
    Suppliers: undefined;
    TodaysPrices: { productIds: string[] } | undefined;
  }
}

export const purchasingRoutes: RouteTable = {};

import type { RouteTable } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    SyncStatus: undefined;
  }
}

export const syncRoutes: RouteTable = {};

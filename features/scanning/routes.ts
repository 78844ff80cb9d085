import type { RouteTable } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    LabelLayouts: undefined;
  }
}

export const scanningRoutes: RouteTable = {};

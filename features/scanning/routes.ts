import type { RouteTable } from '@/shared/navigation/routes';

import { LabelLayoutsScreen } from './screens/LabelLayoutsScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    LabelLayouts: undefined;
  }
}

export const scanningRoutes: RouteTable = {
  LabelLayouts: { screen: LabelLayoutsScreen, role: 'owner' },
};

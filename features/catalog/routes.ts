import type { RouteTable } from '@/shared/navigation/routes';

import { ProductFormScreen } from './screens/ProductFormScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    ProductForm: undefined;
  }
}

export const catalogRoutes: RouteTable = {
  ProductForm: { screen: ProductFormScreen, role: 'manager' },
};

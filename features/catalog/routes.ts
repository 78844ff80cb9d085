import type { RouteTable } from '@/shared/navigation/routes';

import { ArchivedProductsScreen } from './screens/ArchivedProductsScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { DuplicateCodesScreen } from './screens/DuplicateCodesScreen';
import { PriceHistoryScreen } from './screens/PriceHistoryScreen';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductImportScreen } from './screens/ProductImportScreen';
import { QuickKeyOrderScreen } from './screens/QuickKeyOrderScreen';
import { StarterCatalogScreen } from './screens/StarterCatalogScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    ArchivedProducts: undefined;
    Categories: undefined;
    DuplicateCodes: undefined;
    PriceHistory: { productId: string };
    ProductForm: { productId: string } | undefined;
    ProductImport: undefined;
    QuickKeyOrder: undefined;
    StarterCatalog: undefined;
  }
}

export const catalogRoutes: RouteTable = {
  ArchivedProducts: { screen: ArchivedProductsScreen, role: 'manager' },
  Categories: { screen: CategoriesScreen, role: 'manager' },
  DuplicateCodes: { screen: DuplicateCodesScreen, role: 'manager' },
  PriceHistory: { screen: PriceHistoryScreen, role: 'manager' },
  ProductForm: { screen: ProductFormScreen, role: 'manager' },
  ProductImport: { screen: ProductImportScreen, role: 'manager' },
  QuickKeyOrder: { screen: QuickKeyOrderScreen, role: 'manager' },
  StarterCatalog: { screen: StarterCatalogScreen, role: 'manager' },
};

import type { RouteTable } from '@/shared/navigation/routes';

import { CountResultScreen } from './screens/CountResultScreen';
import { CountReviewScreen } from './screens/CountReviewScreen';
import { CountScreen } from './screens/CountScreen';
import { CountsScreen } from './screens/CountsScreen';
import { ProductStockScreen } from './screens/ProductStockScreen';
import { TransferScreen } from './screens/TransferScreen';
import { WasteScreen } from './screens/WasteScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    ProductStock: { productId: string };
    Waste: { productId: string } | undefined;
    Counts: undefined;
    Count: undefined;
    CountReview: undefined;
    CountResult: { countId: string };
    Transfer: undefined;
  }
}

export const inventoryRoutes: RouteTable = {
  ProductStock: { screen: ProductStockScreen, role: 'manager' },
  Waste: { screen: WasteScreen, role: 'manager' },
  Counts: { screen: CountsScreen, role: 'manager' },
  Count: { screen: CountScreen, role: 'manager' },
  CountReview: { screen: CountReviewScreen, role: 'manager' },
  CountResult: { screen: CountResultScreen, role: 'manager' },
  Transfer: { screen: TransferScreen, role: 'manager' },
};

import type { RouteTable } from '@/shared/navigation/routes';

import { BuyingListScreen } from './screens/BuyingListScreen';
import { OlderPurchasesScreen } from './screens/OlderPurchasesScreen';
import { PurchaseItemsScreen } from './screens/PurchaseItemsScreen';
import { PurchaseScreen } from './screens/PurchaseScreen';
import { PurchasesScreen } from './screens/PurchasesScreen';
import { SupplierFormScreen } from './screens/SupplierFormScreen';
import { SupplierScreen } from './screens/SupplierScreen';
import { SuppliersScreen } from './screens/SuppliersScreen';
import { TodaysPricesScreen } from './screens/TodaysPricesScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Purchases: undefined;
    Purchase: { purchaseId: string; isNew?: boolean };
    PurchaseItems: { purchaseId: string };
    OlderPurchases: { supplierId?: string };
    BuyingList: undefined;
    Suppliers: undefined;
    Supplier: { supplierId: string };
    SupplierForm: { supplierId: string } | undefined;
    TodaysPrices: { productIds: string[] } | undefined;
  }
}

export const purchasingRoutes: RouteTable = {
  Purchases: { screen: PurchasesScreen, role: 'manager' },
  Purchase: { screen: PurchaseScreen, role: 'manager' },
  PurchaseItems: { screen: PurchaseItemsScreen, role: 'manager' },
  OlderPurchases: { screen: OlderPurchasesScreen, role: 'manager' },
  BuyingList: { screen: BuyingListScreen, role: 'manager' },
  Suppliers: { screen: SuppliersScreen, role: 'manager' },
  Supplier: { screen: SupplierScreen, role: 'manager' },
  SupplierForm: { screen: SupplierFormScreen, role: 'manager' },
  TodaysPrices: { screen: TodaysPricesScreen, role: 'manager' },
};

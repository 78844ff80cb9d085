import { catalogRoutes } from '@/features/catalog/routes';
import { checkoutRoutes } from '@/features/checkout/routes';
import { inventoryRoutes } from '@/features/inventory/routes';
import { onboardingRoutes } from '@/features/onboarding/routes';
import { purchasingRoutes } from '@/features/purchasing/routes';
import { reportsRoutes } from '@/features/reports/routes';
import { salesRoutes } from '@/features/sales/routes';
import { scanningRoutes } from '@/features/scanning/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { shiftsRoutes } from '@/features/shifts/routes';
import { syncRoutes } from '@/features/sync/routes';
import type { RouteTable } from '@/shared/navigation/routes';

export const featureRoutes: RouteTable = {
  ...catalogRoutes,
  ...inventoryRoutes,
  ...purchasingRoutes,
  ...shiftsRoutes,
  ...salesRoutes,
  ...scanningRoutes,
  ...checkoutRoutes,
  ...onboardingRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...syncRoutes,
};
